import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import type { Listing } from '@/domain/listings/listing';
import { formatBudget } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SearchResultRow({ record }: { record: Listing | Client }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RowGroup>
      {'community' in record ? (
        <ListingSummaryRow
          listing={record}
          trailing={<Badge label={t('home.search.listing')} tone="brand" />}
          onPress={() => router.push(`/listings/${record.id}`)}
        />
      ) : (
        <ListRow
          leading={<Avatar name={record.name} />}
          title={record.name}
          subtitle={joinFacts([record.phoneMasked, formatBudget(record, language)])}
          trailing={<Badge label={t('home.search.client')} tone="accent" />}
          onPress={() => router.push(`/clients/${record.id}`)}
        />
      )}
    </RowGroup>
  );
}
