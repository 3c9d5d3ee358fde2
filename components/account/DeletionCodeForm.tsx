import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccountContract } from '@/domain/account/contracts';
import { CODE_LENGTH } from '@/domain/auth/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useProfile } from '@/hooks/useProfile';

import { CodeInput } from '../auth/CodeInput';
import { ResendCode } from '../auth/ResendCode';
import { Button } from '../ui/Button';
import { RequestError } from '../ui/RequestError';
import { Text } from '../ui/Text';
import type { Action } from '../ui/useAction';

interface DeletionCodeFormProps {
  resendAtMs: number;
  onResend: Action;
}

/** After a success the profile disappears, and `AccountProvider` signs out. */
export function DeletionCodeForm({ resendAtMs, onResend }: DeletionCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { phone } = useProfile();
  const deletion = useCallable(deleteAccountContract);
  const [code, setCode] = useState('');

  function submitCode(): void {
    deletion.mutate({ code });
  }

  return (
    <>
      <Text color="secondary">{t('auth.sentTo', { phone })}</Text>
      <CodeInput code={code} onChange={setCode} />
      <RequestError error={deletion.error} onRetry={submitCode} />
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        disabled={code.length < CODE_LENGTH}
        isLoading={deletion.isPending || deletion.isSuccess}
        onPress={submitCode}
      />
      <ResendCode resendAtMs={resendAtMs} onResend={onResend} />
    </>
  );
}
