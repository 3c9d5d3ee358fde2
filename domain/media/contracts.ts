import * as z from '@/vendor/zod';

import { emptySchema, mediaUrlSchema } from '../schemas';

const MEGABYTE = 1024 * 1024;

export const MEDIA_TYPES = {
  'image/jpeg': { extension: 'jpg', maxBytes: 20 * MEGABYTE },
  'video/mp4': { extension: 'mp4', maxBytes: 200 * MEGABYTE },
  'video/quicktime': { extension: 'mov', maxBytes: 200 * MEGABYTE },
} as const;

export type MediaType = keyof typeof MEDIA_TYPES;

export const createUploadUrlContract = {
  name: 'createUploadUrl',
  inputSchema: z
    .object({
      contentType: z.enum(['image/jpeg', 'video/mp4', 'video/quicktime']),
      sizeBytes: z.int().check(z.positive()),
    })
    .check(
      z.refine(({ contentType, sizeBytes }) => sizeBytes <= MEDIA_TYPES[contentType].maxBytes, {
        path: ['sizeBytes'],
        error: 'exceeds the limit of contentType',
      }),
    ),
  resultSchema: z.object({ uploadUrl: z.string(), url: z.string() }),
};

export const removeMediaContract = {
  name: 'removeMedia',
  inputSchema: z.object({ url: mediaUrlSchema }),
  resultSchema: emptySchema,
};
