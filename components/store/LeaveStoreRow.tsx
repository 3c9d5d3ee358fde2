import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveStoreContract } from '@/domain/stores/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useProfile } from '@/hooks/useProfile';
import { useStoreMembers } from '@/hooks/useScope';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useConfirmedChange } from './useConfirmedChange';

export function LeaveStoreRow(): ReactNode {
  const { t } = useTranslation();
  const { role, storeName } = useProfile();
  const isOnline = useIsOnline();
  const isLastMember = useStoreMembers().length === 1;
  const confirmChange = useConfirmedChange();
  const request = useCallable(leaveStoreContract);
  const needsSuccessor = role === 'manager' && !isLastMember;
  const change = isLastMember ? 'close' : 'leave';

  return (
    <RowGroup>
      <ListRow
        icon="doorOpen"
        title={t(`store.${change}.action`)}
        titleColor={needsSuccessor ? 'tertiary' : 'error'}
        subtitle={needsSuccessor && t('errors.storeNeedsManager')}
        trailing={null}
        disabled={!isOnline || request.isPending}
        onPress={
          needsSuccessor ? undefined : () => confirmChange(change, storeName ?? '', () => request.mutateAsync({}))
        }
      />
    </RowGroup>
  );
}
