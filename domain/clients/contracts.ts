import * as z from '@/vendor/zod';

import { emptySchema, recordIdSchema } from '../schemas';

export type ClientErrorCode = 'maximumBelowMinimum';

export const deleteClientContract = {
  name: 'deleteClient',
  inputSchema: z.object({ clientId: recordIdSchema }),
  resultSchema: emptySchema,
};
