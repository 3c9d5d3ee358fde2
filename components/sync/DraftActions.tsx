import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/domain/collections';
import { isFailureFinal, type PendingMutation } from '@/domain/sync/mutation';
import { useAccount } from '@/hooks/useAccount';

import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { useConfirm } from '../ui/SheetProvider';

const EDITOR_ROUTES: Partial<Record<CollectionName, '/clients/edit' | '/listings/edit' | '/agenda/viewing'>> = {
  clients: '/clients/edit',
  listings: '/listings/edit',
  viewings: '/agenda/viewing',
};

export function DiscardDraftButton({ mutation }: { mutation: PendingMutation }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const confirmAction = useConfirm();

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.discard.title'),
      message: t(mutation.operation === 'create' ? 'sync.discard.creation' : 'sync.discard.edit'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardMutation(mutation);
  }

  return <Button size="small" variant="secondary" label={t('common.discard')} onPress={discardDraft} />;
}

export function DraftActions({ mutation }: { mutation: PendingMutation }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isRetryable = mutation.failure !== null && !isFailureFinal(mutation.failure);
  const editorRoute = EDITOR_ROUTES[mutation.collection];

  return (
    <Row gap="sm" justify="flex-end" wrap>
      <DiscardDraftButton mutation={mutation} />
      {isRetryable && editorRoute !== undefined && (
        <Button
          size="small"
          variant="tinted"
          label={t('common.edit')}
          onPress={() => router.push({ pathname: editorRoute, params: { id: mutation.recordId } })}
        />
      )}
      {isRetryable && (
        <Button
          size="small"
          icon="refreshCw"
          label={t('common.retry')}
          onPress={() => account.retryMutation(mutation)}
        />
      )}
    </Row>
  );
}
