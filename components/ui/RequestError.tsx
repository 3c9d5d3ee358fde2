import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { translateError } from '@/lib/i18n/errorMessages';

import { FieldError } from './Field';
import { Notice } from './Notice';
import type { Action } from './useAction';

const RETRYABLE_CODES: ErrorCode[] = ['unreachable', 'partnerUnavailable', 'unexpected'];

/** Shows why a callable failed: a banner with Retry when repeating it can help, and a plain error otherwise. */
export function RequestError({ error, onRetry }: { error: unknown; onRetry: Action }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const message = translateError(t, error);
  if (!RETRYABLE_CODES.includes(getErrorCode(error))) return <FieldError message={message} />;
  return (
    <Notice tone="warning" icon="cloudOff" message={message} action={{ label: t('common.retry'), onPress: onRetry }} />
  );
}
