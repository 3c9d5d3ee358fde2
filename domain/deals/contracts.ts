import * as z from '@/vendor/zod';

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
