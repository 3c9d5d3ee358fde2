import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Counters } from '@/domain/statistics/counters';
import { getCostPerLeadFen, getMedianFirstReplyMs } from '@/domain/statistics/results';
import { SECOND_MS } from '@/domain/time';
import { useRecords } from '@/hooks/useRecords';
import { useScope } from '@/hooks/useScope';
import { formatDuration } from '@/lib/format/dates';
import { formatFenShort } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { StatRow } from '../ui/StatRow';

export function EfficiencyCard({ totals, startMs }: { totals: Required<Counters>; startMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const scope = useScope();
  const leads = useRecords('leads', scope).data;
  const clients = useRecords('clients', scope).data;
  const costFen = getCostPerLeadFen(totals);
  const replyMs = getMedianFirstReplyMs(leads, clients, startMs);

  return (
    <Card>
      <StatRow
        stats={[
          { label: t('statistics.results.costPerLead'), value: costFen === null ? null : formatFenShort(costFen) },
          {
            label: t('statistics.results.firstReply'),
            value: replyMs === null ? null : formatDuration(replyMs / SECOND_MS, language),
          },
        ]}
      />
    </Card>
  );
}
