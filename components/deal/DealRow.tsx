import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import { countDoneItems, listStageItems } from '@/domain/deals/checklist';
import { isDealOpen, type Deal, type DealStage } from '@/domain/deals/deal';
import { listOpenDealDates } from '@/domain/deals/dealDates';
import { getCoverUrl } from '@/domain/listings/listing';
import { getShanghaiDay } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { formatDealDay } from '@/lib/format/deal';
import { formatPriceShort } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ColleagueBadge } from '../store/Ownership';
import { DraftBadge } from '../sync/DraftBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DueBadge } from './DueBadge';
import { useDealParties } from './useDealParties';

const PHOTO_SIZE = { width: 88, height: 72 };
const CLOSED_STAGE_TONES: Partial<Record<DealStage, Tone>> = { done: 'success', cancelled: 'neutral' };

function StatusLine({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color="tertiary" />
      <Column fill>
        <Text variant="secondary" color="secondary" numberOfLines={2}>
          {text}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

function DealStatus({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [nextDate] = listOpenDealDates(deal, today);

  if (deal.stage === 'cancelled') return <StatusLine icon="ban" text={deal.cancelReason} />;
  return (
    <>
      {deal.completedAt !== undefined && (
        <StatusLine
          icon="circleCheck"
          text={t('deals.completedOn', { day: formatDealDay(getShanghaiDay(deal.completedAt), today, language) })}
        >
          {!deal.isCommissionReceived && <Badge tone="warning" label={t('deals.commissionUnpaid')} />}
        </StatusLine>
      )}
      {nextDate && (
        <StatusLine
          icon="calendarClock"
          text={joinFacts([t(`deals.dates.${nextDate.kind}`), formatDealDay(nextDate.day, today, language)])}
        >
          <DueBadge date={nextDate} today={today} />
        </StatusLine>
      )}
      {!nextDate && isDealOpen(deal) && <StatusLine icon="calendarPlus" text={t('deals.noNextDate')} />}
    </>
  );
}

function ChecklistProgress({ deal }: { deal: Deal }): ReactNode {
  const items = listStageItems(deal, deal.stage);
  const doneCount = countDoneItems(items);

  if (items.length === 0) return null;
  return (
    <Row gap="sm">
      <ProgressBar progress={doneCount / items.length} width={48} />
      <Text variant="captionStrong" color="tertiary">{`${doneCount}/${items.length}`}</Text>
    </Row>
  );
}

export function DealRow({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { listing, listingName, clientName } = useDealParties(deal);
  const stageName = t(`deals.stages.${deal.stage}`);

  return (
    <Touchable label={joinFacts([listingName, clientName, stageName])} onPress={() => router.push(`/deals/${deal.id}`)}>
      <Card>
        <Row gap="md">
          <Photo uri={listing ? getCoverUrl(listing) : null} style={PHOTO_SIZE} />
          <Column gap="xs" fill>
            <Row gap="sm" justify="space-between">
              <Text variant="bodyStrong" numberOfLines={1}>
                {listingName}
              </Text>
              <Badge label={stageName} tone={CLOSED_STAGE_TONES[deal.stage] ?? 'brand'} />
            </Row>
            <Row gap="sm" wrap>
              <Text variant="secondary" color="tertiary" numberOfLines={1}>
                {t(`deals.clientLine.${deal.kind}`, { name: clientName })}
              </Text>
              <ColleagueBadge record={deal} />
              <DraftBadge collection="deals" recordId={deal.id} />
            </Row>
            <Row gap="sm" justify="space-between" wrap>
              <Text variant="section">{formatPriceShort(deal.price, deal.kind, language)}</Text>
              <ChecklistProgress deal={deal} />
            </Row>
          </Column>
        </Row>
        <Divider />
        <DealStatus deal={deal} />
      </Card>
    </Touchable>
  );
}
