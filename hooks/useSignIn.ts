import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_LENGTH, requestCodeContract, RESEND_INTERVAL_SECONDS } from '@/domain/auth/contracts';
import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { signInWithCode } from '@/lib/api/auth';
import { callFunction } from '@/lib/api/callables';
import { useServices } from '@/lib/services/context';

export interface CodeRequest {
  /** The last number that a code was sent to. */
  phone: string;
  /** Null while no code is on its way. */
  resendAtMs: number | null;
  isPending: boolean;
  error: unknown;
  sendCode: (phone: string) => void;
  changePhone: () => void;
}

/** Returns when the next code may be requested. `resendTooSoon` is no failure: the previous code is still valid. */
export async function getResendTime(codeRequest: Promise<unknown>): Promise<number> {
  const seconds = await codeRequest.then(
    () => RESEND_INTERVAL_SECONDS,
    (error: unknown) => {
      if (error instanceof AppError && error.code === 'resendTooSoon') return Number(error.parameters.seconds);
      throw error;
    },
  );
  return Date.now() + seconds * SECOND_MS;
}

export function useCodeRequest(): CodeRequest {
  const { firebase } = useServices();
  const [phone, setPhone] = useState('');
  const [resendAtMs, setResendAtMs] = useState<number | null>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(targetPhone: string) {
      setResendAtMs(await getResendTime(callFunction(firebase, requestCodeContract, { phone: targetPhone })));
      setPhone(targetPhone);
    },
  });
  return { phone, resendAtMs, isPending, error, sendCode: mutate, changePhone: () => setResendAtMs(null) };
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
