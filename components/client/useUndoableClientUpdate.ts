import { useTranslation } from 'react-i18next';

import type { Client, ClientContent } from '@/domain/clients/client';
import { pickFields } from '@/domain/sync/mutation';
import { useAccount } from '@/hooks/useAccount';
import { playSelectionHaptic } from '@/lib/haptics';

import { showToast } from '../ui/Toast';

/** Returns a function that applies `changes` and shows `message` with Undo. */
export function useUndoableClientUpdate(
  client: Client,
): (changes: Partial<ClientContent>, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { writer } = useAccount();

  return async (changes, message) => {
    await writer.updateRecord('clients', client, changes);
    playSelectionHaptic();
    showToast(message, {
      label: t('common.undo'),
      onPress: () =>
        writer.updateRecord('clients', { ...client, ...changes }, pickFields(client, Object.keys(changes))),
    });
  };
}
