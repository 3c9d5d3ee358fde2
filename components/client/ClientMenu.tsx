import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { useDeleteClient } from '@/hooks/useClients';
import { goBack } from '@/lib/navigation';

import { IconButton } from '../ui/Button';
import { ActionSheet } from '../ui/OptionSheet';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';
import { LostReasonSheet } from './LostReasonSheet';

export function ClientMenu({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const deleteClient = useDeleteClient();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isMarkingLost, setIsMarkingLost] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('clients.deleteTitle', { name: client.name }),
      message: t('clients.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await deleteClient(client);
    showToast(t('clients.deleted'));
  }

  return (
    <>
      <IconButton icon="ellipsis" variant="plain" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={client.name}
        actions={[
          {
            icon: 'pencil',
            label: t('clients.editTitle'),
            onPress: () => router.push(`/clients/edit?id=${client.id}`),
          },
          client.stage !== 'lost' && {
            icon: 'userX',
            label: t('clients.markLost'),
            onPress: () => setIsMarkingLost(true),
          },
          { icon: 'trash2', label: t('clients.delete'), isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      <LostReasonSheet client={client} isOpen={isMarkingLost} onClose={() => setIsMarkingLost(false)} />
    </>
  );
}
