import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useScope, useSetScope, useStoreMembers } from '@/hooks/useScope';

import { FilterMenu } from '../ui/FilterMenu';
import { Row } from '../ui/Layout';

export function useHasScopeFilter(): boolean {
  return useStoreMembers().length > 1;
}

/** The manager's store filter, as a chip. It renders nothing for other agents. */
export function ScopeFilter(): ReactNode {
  const { t } = useTranslation();
  const { agentId } = useAccount();
  const scope = useScope();
  const setScope = useSetScope();
  const colleagues = useStoreMembers().filter(({ id }) => id !== agentId);
  if (colleagues.length === 0) return null;

  return (
    <FilterMenu
      title={t('common.scope.title')}
      defaultLabel={t('common.scope.own')}
      options={[
        { value: 'own', label: t('common.scope.own') },
        { value: 'store', label: t('common.scope.store') },
        ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={scope.kind === 'agent' ? scope.agentId : scope.kind}
      onChange={(value) =>
        setScope(value === 'own' || value === 'store' ? { kind: value } : { kind: 'agent', agentId: value })
      }
    />
  );
}

/** Returns the filter as a row of a `Screen`'s toolbar, or false, so that other agents get no empty toolbar. */
export function useScopeFilterRow(): ReactNode {
  return (
    useHasScopeFilter() && (
      <Row>
        <ScopeFilter />
      </Row>
    )
  );
}
