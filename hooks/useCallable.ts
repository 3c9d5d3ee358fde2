import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableContract } from '@/domain/callable';
import type { AppError } from '@/domain/errors';
import { callFunction } from '@/lib/api/callables';
import { useServices } from '@/lib/services/context';
import type * as z from '@/vendor/zod';

import { useAccount } from './useAccount';

/**
 * Calls a Cloud Function at once. Use it for actions that need a connection; edits go through `RecordWriter`. Like an
 * edit, an action ends a manager's filter on one colleague, which would hide its result.
 */
export function useCallable<Input extends z.ZodMiniType, Result extends z.ZodMiniType>(
  contract: CallableContract<Input, Result>,
  timeoutMs?: number,
): UseMutationResult<z.output<Result>, AppError, z.input<Input>> {
  const { firebase } = useServices();
  const { members } = useAccount();
  return useMutation({
    mutationFn: (input) => callFunction(firebase, contract, input, timeoutMs),
    onSuccess: () => members.includeOwnRecords(),
  });
}
