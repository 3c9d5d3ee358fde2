import * as z from '@/vendor/zod';

import { codeSchema } from '../auth/contracts';
import { emptySchema } from '../schemas';

export const retryCardSyncContract = { name: 'retryCardSync', inputSchema: emptySchema, resultSchema: emptySchema };

export const requestDeletionCodeContract = {
  name: 'requestDeletionCode',
  inputSchema: emptySchema,
  resultSchema: emptySchema,
};

export const deleteAccountContract = {
  name: 'deleteAccount',
  inputSchema: z.object({ code: codeSchema }),
  resultSchema: emptySchema,
};
