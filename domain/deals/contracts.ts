import * as z from 'zod/mini';

import { emptySchema, recordIdSchema } from '../schemas';

export type DealErrorCode =
  | 'dealClosed'
  | 'listingHasDoneDeal'
  | 'checklistFull'
  | 'duplicateChecklistItem'
  | 'leaseEndBeforeStart'
  | 'aboveDealPrice';

export const completeDealContract = {
  name: 'completeDeal',
  inputSchema: z.object({ dealId: recordIdSchema }),
  resultSchema: emptySchema,
};
