import * as z from '@/vendor/zod';

import { emptySchema, recordIdSchema } from '../schemas';
import type { PanoramaErrorCode } from './panorama';
import type { VideoErrorCode } from './video';
import { tourContentSchema } from './vrTour';

type LiveErrorCode = 'liveEnded' | 'alreadyLive' | 'liveNeedsListing' | 'liveTimeInPast';
export type StudioErrorCode = PanoramaErrorCode | VideoErrorCode | LiveErrorCode;

/** Where the phone publishes a stream with WHIP, and the bearer token for it. */
export const liveIngestSchema = z.object({
  whipUrl: z.string().check(z.regex(/^https?:\/\/\S+$/)),
  token: z.string().check(z.minLength(1)),
});

export type LiveIngest = z.infer<typeof liveIngestSchema>;

const sessionInputSchema = z.object({ sessionId: recordIdSchema });

export type SessionInput = z.infer<typeof sessionInputSchema>;

export const saveTourContract = {
  name: 'saveTour',
  inputSchema: z.extend(tourContentSchema, { listingId: recordIdSchema }),
  resultSchema: emptySchema,
};

export const retryTourContract = {
  name: 'retryTour',
  inputSchema: z.object({ tourId: recordIdSchema }),
  resultSchema: emptySchema,
};

export const createLiveIngestContract = {
  name: 'createLiveIngest',
  inputSchema: sessionInputSchema,
  resultSchema: liveIngestSchema,
};

export const recordLiveHeartbeatContract = {
  name: 'recordLiveHeartbeat',
  inputSchema: sessionInputSchema,
  resultSchema: emptySchema,
};

export const endLiveSessionContract = {
  name: 'endLiveSession',
  inputSchema: sessionInputSchema,
  resultSchema: emptySchema,
};
