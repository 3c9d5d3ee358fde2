import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listOpenItems } from '@/domain/deals/checklist';
import { isDealOpen, type Deal } from '@/domain/deals/deal';
import { getNextStage } from '@/domain/deals/stages';
import { useCompetingDeals, useDealWriter } from '@/hooks/useDeals';
import { playSuccessHaptic } from '@/lib/haptics';

import { Button } from '../ui/Button';
import { useConfirm } from '../ui/SheetProvider';

export function AdvanceButton({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { advanceDeal } = useDealWriter(deal);
  const hasDoneCompetitor = !useCompetingDeals(deal).every(isDealOpen);
  const nextStage = getNextStage(deal);
  const openItemCount = listOpenItems(deal).length;
  const openItemsMessage = openItemCount > 0 ? t('deals.advance.openItems', { count: openItemCount }) : '';
  const stageName = t(`deals.stages.${nextStage}`).toLowerCase();

  async function confirmAdvance(): Promise<boolean> {
    if (nextStage === 'done') {
      return confirmAction({
        title: t('deals.complete.question'),
        message: `${openItemsMessage}\n\n${t('deals.complete.message')}`.trim(),
        confirmLabel: t('deals.complete.confirm'),
        cancelLabel: t('deals.advance.decline'),
      });
    }
    if (openItemCount === 0) return true;
    return confirmAction({
      title: t('deals.advance.question', { stage: stageName }),
      message: openItemsMessage,
      confirmLabel: t('deals.advance.confirm'),
      cancelLabel: t('deals.advance.decline'),
    });
  }

  async function moveForward(): Promise<void> {
    if (!(await confirmAdvance())) return;
    await advanceDeal();
    playSuccessHaptic();
  }

  return (
    <Button
      fill
      label={nextStage === 'done' ? t('deals.complete.action') : t('deals.advance.action', { stage: stageName })}
      disabled={hasDoneCompetitor}
      onPress={moveForward}
    />
  );
}
