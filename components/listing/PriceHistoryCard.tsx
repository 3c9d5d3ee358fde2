import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { getChangePercent } from '@/domain/statistics/arithmetic';
import { formatDate } from '@/lib/format/dates';
import { formatNumber, formatPrice } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const COLLAPSED_ROW_COUNT = 4;

export function PriceChangeBadge({ price, previousPrice }: { price: number; previousPrice: number }): ReactNode {
  const { t } = useTranslation();
  const percent = formatNumber(Math.abs(getChangePercent(price, previousPrice) ?? 0));
  if (price === previousPrice) return null;
  return price < previousPrice ? (
    <Badge tone="success" icon="arrowDown" label={t('listings.price.down', { percent })} />
  ) : (
    <Badge tone="accent" icon="arrowUp" label={t('listings.price.up', { percent })} />
  );
}

export function PriceHistoryCard({ listing: { priceHistory = [], kind } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (priceHistory.length === 0) return null;

  const entries = priceHistory.map((entry, index) => ({ ...entry, previous: priceHistory[index - 1] })).reverse();
  const expandAction = { label: t('common.seeAll'), onPress: () => setMaxRowCount(Infinity) };
  return (
    <Card>
      <SectionHeader
        title={t('listings.price.history')}
        action={entries.length > maxRowCount ? expandAction : undefined}
      />
      {entries.slice(0, maxRowCount).map(({ price, at, previous }) => (
        <Row key={`${at}/${price}`} gap="sm">
          <Column fill>
            <Text variant="bodyStrong">{formatPrice(price, kind, language)}</Text>
            <Text variant="caption" color="tertiary">
              {formatDate(at, 'dayWithYear', language)}
            </Text>
          </Column>
          {previous ? (
            <PriceChangeBadge price={price} previousPrice={previous.price} />
          ) : (
            <Badge label={t('listings.price.first')} />
          )}
        </Row>
      ))}
    </Card>
  );
}
