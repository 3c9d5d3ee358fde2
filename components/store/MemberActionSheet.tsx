import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '@/domain/agents/agent';
import { removeStoreMemberContract, transferManagerRoleContract } from '@/domain/stores/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsOwner, useSetScope } from '@/hooks/useScope';
import { OWN_SCOPE } from '@/lib/sync/storeMembers';

import { ActionSheet } from '../ui/OptionSheet';
import type { SheetProps } from '../ui/Sheet';
import { useConfirmedChange } from './useConfirmedChange';

const RECORD_LINKS = [
  { name: 'results', icon: 'chartLine', href: '/statistics?tab=results', isTab: false },
  { name: 'listings', icon: 'building2', href: '/listings', isTab: true },
  { name: 'leads', icon: 'zap', href: '/clients?tab=leads', isTab: true },
  { name: 'clients', icon: 'users', href: '/clients?tab=clients', isTab: true },
  { name: 'promotions', icon: 'megaphone', href: '/promotions', isTab: false },
  { name: 'deals', icon: 'handshake', href: '/deals', isTab: false },
] as const;

export function MemberActionSheet({ member, ...sheet }: Omit<SheetProps, 'title'> & { member: Agent }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSelf = useIsOwner(member);
  const setScope = useSetScope();
  const confirmChange = useConfirmedChange();
  const removal = useCallable(removeStoreMemberContract);
  const transfer = useCallable(transferManagerRoleContract);
  const { id: agentId, name } = member;

  function openRecords({ href, isTab }: { href: Href; isTab: boolean }): void {
    setScope(isSelf ? OWN_SCOPE : { kind: 'agent', agentId });
    // A push would mount a second copy of the tabs, which are beneath this screen.
    if (isTab) router.dismissTo(href);
    else router.push(href);
  }

  return (
    <ActionSheet
      {...sheet}
      title={name}
      actions={[
        ...RECORD_LINKS.map((link) => ({
          icon: link.icon,
          label: t(`store.links.${link.name}`),
          onPress: () => openRecords(link),
        })),
        !isSelf && {
          icon: 'crown',
          label: t('store.transfer.action'),
          disabled: !isOnline,
          onPress: () => confirmChange('transfer', name, () => transfer.mutateAsync({ agentId })),
        },
        !isSelf && {
          icon: 'userMinus',
          label: t('store.remove.action'),
          isDestructive: true,
          disabled: !isOnline,
          onPress: () => confirmChange('remove', name, () => removal.mutateAsync({ agentId })),
        },
      ]}
    />
  );
}
