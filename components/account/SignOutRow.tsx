import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingMutations } from '@/hooks/useDrafts';
import { useSignOut } from '@/hooks/useSignOut';

import { ListRow } from '../ui/ListRow';
import { useConfirm } from '../ui/SheetProvider';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const signOut = useSignOut();
  const count = usePendingMutations().length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message: count > 0 ? t('account.signOut.withDrafts', { count }) : t('account.signOut.message'),
      confirmLabel: t('common.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut();
  }

  return <ListRow icon="logOut" title={t('common.signOut')} onPress={confirmSignOut} />;
}
