import type * as z from '@/vendor/zod';

/** The name, input and result of a callable function, shared by the app and the server. */
export interface CallableContract<
  InputSchema extends z.ZodMiniType = z.ZodMiniType,
  ResultSchema extends z.ZodMiniType = z.ZodMiniType,
> {
  name: string;
  inputSchema: InputSchema;
  resultSchema: ResultSchema;
}

/** The parsed input that the handler of `Contract` receives. */
export type CallableInput<Contract extends CallableContract> = z.output<Contract['inputSchema']>;

export const FUNCTIONS_REGION = 'asia-east2';
