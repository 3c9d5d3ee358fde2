import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionCodeForm } from '@/components/account/DeletionCodeForm';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { requestDeletionCodeContract } from '@/domain/account/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useStoreMembers } from '@/hooks/useScope';
import { getResendTime } from '@/hooks/useSignIn';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mustHandOver = useStoreMembers().length > 1;
  const codeRequest = useCallable(requestDeletionCodeContract);
  const [resendAtMs, setResendAtMs] = useState<number | null>(null);

  async function sendCode(): Promise<void> {
    setResendAtMs(await getResendTime(codeRequest.mutateAsync({})));
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          fill
          variant="destructive"
          label={t('account.deletion.sendCode')}
          disabled={!isOnline || mustHandOver}
          onPress={sendCode}
        />
      }
    >
      <ScrollBody>
        {mustHandOver && (
          <Notice
            tone="warning"
            icon="store"
            message={t('errors.storeNeedsManager')}
            action={{ label: t('account.menu.store'), onPress: () => router.push('/store') }}
          />
        )}
        <DeletionSummary />
      </ScrollBody>
      {resendAtMs !== null && (
        <Sheet isOpen title={t('auth.codeTitle')} onClose={() => setResendAtMs(null)}>
          <DeletionCodeForm resendAtMs={resendAtMs} onResend={sendCode} />
        </Sheet>
      )}
    </Screen>
  );
}
