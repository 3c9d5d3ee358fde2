import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RESEND_INTERVAL_SECONDS } from '@/domain/auth/contracts';
import { SECOND_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';

import { TextButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { Action } from '../ui/useAction';

export function ResendCode({ resendAtMs, onResend }: { resendAtMs: number; onResend: Action }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.min(RESEND_INTERVAL_SECONDS, Math.ceil((resendAtMs - useNow(SECOND_MS)) / SECOND_MS));
  return (
    <Row justify="center">
      {seconds > 0 ? (
        <Text variant="secondary" color="secondary">
          {t('auth.resendIn', { seconds })}
        </Text>
      ) : (
        <TextButton label={t('auth.resend')} onPress={onResend} />
      )}
    </Row>
  );
}
