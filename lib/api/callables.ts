import { httpsCallable } from 'firebase/functions';

import type { CallableContract } from '@/domain/callable';
import type * as z from '@/vendor/zod';

import { throwAppError } from './errors';
import type { Firebase } from './firebase';

const DEFAULT_TIMEOUT_MS = 30_000;

export async function callFunctionByName(
  { functions }: Firebase,
  name: string,
  input: unknown,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<unknown> {
  const result = await httpsCallable(functions, name, { timeout: timeoutMs })(input).catch(throwAppError);
  return result.data;
}

/** Calls a Cloud Function. Every failure is an `AppError`. */
export async function callFunction<Input extends z.ZodMiniType, Result extends z.ZodMiniType>(
  firebase: Firebase,
  contract: CallableContract<Input, Result>,
  input: z.input<Input>,
  timeoutMs?: number,
): Promise<z.output<Result>> {
  const result = await callFunctionByName(firebase, contract.name, input, timeoutMs);
  return contract.resultSchema.parseAsync(result).catch(throwAppError);
}
