import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_LENGTH, requestCodeContract, RESEND_INTERVAL_SECONDS } from '@/domain/auth/contracts';
import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { signInWithCode } from '@/lib/api/auth';
import { useServices } from '@/lib/services/context';

import { useCallable } from './useCallable';

export interface CodeRequest {
  /** The last number that a code was sent to. */
  phone: string;
  /** Null while no code is on its way. */
  resendAtMs: number | null;
  isPending: boolean;
  error: AppError | null;
  sendCode: (phone: string) => void;
  changePhone: () => void;
}

export function useCodeRequest(): CodeRequest {
  const request = useCallable(requestCodeContract);
  const [phone, setPhone] = useState('');
  const [resendAtMs, setResendAtMs] = useState<number | null>(null);

  function sendCode(targetPhone: string): void {
    function awaitCode(resendSeconds: number): void {
      setPhone(targetPhone);
      setResendAtMs(Date.now() + resendSeconds * SECOND_MS);
    }

    request.mutate(
      { phone: targetPhone },
      {
        onSuccess: () => awaitCode(RESEND_INTERVAL_SECONDS),
        // The code that was sent moments ago is still valid, so the agent goes on to enter it.
        onError: ({ code, parameters }) => code === 'resendTooSoon' && awaitCode(Number(parameters.seconds)),
      },
    );
  }

  const error = request.error?.code === 'resendTooSoon' ? null : request.error;
  return { phone, resendAtMs, isPending: request.isPending, error, sendCode, changePhone: () => setResendAtMs(null) };
}

export function useVerifyCode(phone: string): UseMutationResult<void, AppError, string> {
  const { firebase } = useServices();
  return useMutation({
    async mutationFn(code) {
      if (code.length < CODE_LENGTH) throw new AppError('incompleteCode', `code must have ${CODE_LENGTH} digits`);
      await signInWithCode(firebase, { phone, code });
    },
  });
}
