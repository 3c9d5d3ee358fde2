import * as z from '@/vendor/zod';

import { emptySchema, recordIdSchema } from '../schemas';
import type { PublishingErrorCode } from './publishing';

export type ListingErrorCode = PublishingErrorCode | 'listingTraded' | 'listingRemoved' | 'listingNotPublished';

export const setListingStatusContract = {
  name: 'setListingStatus',
  inputSchema: z.object({ listingId: recordIdSchema, status: z.enum(['published', 'paused', 'traded', 'removed']) }),
  resultSchema: emptySchema,
};

export const retryListingSyncContract = {
  name: 'retryListingSync',
  inputSchema: z.object({ listingId: recordIdSchema }),
  resultSchema: emptySchema,
};
