import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isDealOpen, type Deal } from '@/domain/deals/deal';
import { useIsOnline } from '@/hooks/useConnection';
import { useCompetingDeals } from '@/hooks/useDeals';
import { usePendingMutations } from '@/hooks/useDrafts';
import { formatDate } from '@/lib/format/dates';
import { formatPrice } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';
import { translateErrorCode } from '@/lib/i18n/errorMessages';

import { RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useDealParties } from './useDealParties';
import { useDealPromotion } from './useDealPromotion';

/** Explains an edit that the server refused. Queued edits are reported by the connection banner. */
function FailedDraftNotice({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const failure = usePendingMutations().find((draft) => draft.recordId === deal.id && draft.failure)?.failure;

  if (!failure) return null;
  return (
    <Notice
      tone="error"
      icon="cloudAlert"
      message={translateErrorCode(t, failure.code, failure.parameters)}
      action={{ label: t('deals.review'), onPress: () => router.push('/sync') }}
    />
  );
}

function OutcomeNotice({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  if (deal.stage === 'cancelled') {
    return <Notice tone="neutral" icon="ban" message={t('deals.cancel.notice', { reason: deal.cancelReason })} />;
  }
  if (deal.completedAt === undefined) return null;
  const day = formatDate(deal.completedAt, 'dayWithYear', language);
  return <Notice tone="success" icon="circleCheck" message={t('deals.completedOn', { day })} />;
}

/** Repeats the offer made on starting or cancelling, which the agent may have declined or missed offline. */
function PromotionNotice({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { availableAction, runAction } = useDealPromotion(deal.listingId);
  const action = isDealOpen(deal) ? 'pause' : 'resume';

  if (deal.stage === 'done' || action !== availableAction) return null;
  return (
    <Notice
      tone="accent"
      icon="megaphone"
      message={t(`deals.promotion.${action}.notice`)}
      action={{ label: t(`deals.promotion.${action}.action`), disabled: !isOnline, onPress: () => runAction(action) }}
    />
  );
}

function CompetingDealRow({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clientName } = useDealParties(deal);

  return (
    <ListRow
      leading={<IconTile icon="handshake" tone="warning" />}
      title={clientName}
      subtitle={formatPrice(deal.price, deal.kind, language)}
      value={t(`deals.stages.${deal.stage}`)}
      onPress={() => router.push(`/deals/${deal.id}`)}
    />
  );
}

function CompetingDeals({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const competingDeals = useCompetingDeals(deal);

  if (competingDeals.length === 0) return null;
  const message = competingDeals.every(isDealOpen)
    ? t(isDealOpen(deal) ? 'deals.competing.open' : 'deals.competing.afterDone', { count: competingDeals.length })
    : t('deals.competing.otherDone');
  return (
    <>
      <Notice tone="warning" icon="triangleAlert" message={message} />
      <RowGroup>
        {competingDeals.map((competingDeal) => (
          <CompetingDealRow key={competingDeal.id} deal={competingDeal} />
        ))}
      </RowGroup>
    </>
  );
}

export function DealNotices({ deal }: { deal: Deal }): ReactNode {
  return (
    <>
      <FailedDraftNotice deal={deal} />
      <OutcomeNotice deal={deal} />
      <PromotionNotice deal={deal} />
      <CompetingDeals deal={deal} />
    </>
  );
}
