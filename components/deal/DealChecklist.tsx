import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@/domain/deals/deal';
import { listDealStages } from '@/domain/deals/stages';

import { Button } from '../ui/Button';
import { StageChecklist } from './StageChecklist';

/** The checklist of the current stage. The other stages are one tap away, since their work often overlaps. */
export function DealChecklist({ deal, isEditable }: { deal: Deal; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const stages = listDealStages(deal).filter((stage) => isExpanded || stage === deal.stage);

  return (
    <>
      {stages.map((stage) => (
        <StageChecklist key={stage} deal={deal} stage={stage} isEditable={isEditable} />
      ))}
      <Button
        variant="tinted"
        size="small"
        icon={isExpanded ? 'chevronUp' : 'listChecks'}
        label={t(isExpanded ? 'deals.checklist.collapse' : 'deals.checklist.expand')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
