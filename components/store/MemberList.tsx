import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '@/domain/agents/agent';
import { TOTAL_NAMES, type TotalName, type Totals } from '@/domain/stores/totals';

import { FilterMenu } from '../ui/FilterMenu';
import { Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { MemberCard } from './MemberCard';

interface MemberListProps {
  members: Agent[];
  totalsByAgentId: Record<string, Totals>;
}

export function MemberList({ members, totalsByAgentId }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const [sortName, setSortName] = useState<TotalName>('commission');
  const rows = members
    .map((member) => ({ member, totals: totalsByAgentId[member.id] }))
    .sort((left, right) => (right.totals?.[sortName] ?? 0) - (left.totals?.[sortName] ?? 0));

  return (
    <>
      <Row gap="md" justify="space-between">
        <SectionHeader title={t('store.memberCount', { count: members.length })} />
        <FilterMenu
          title={t('store.sortBy')}
          defaultLabel={t('store.defaultSort')}
          options={[...TOTAL_NAMES].reverse().map((value) => ({ value, label: t(`store.totals.${value}`) }))}
          value={sortName}
          onChange={setSortName}
        />
      </Row>
      {rows.map((row) => (
        <MemberCard key={row.member.id} {...row} />
      ))}
      <Text variant="caption" color="tertiary">
        {t('store.totalsNote')}
      </Text>
    </>
  );
}
