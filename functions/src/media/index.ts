import { createUploadUrlContract, removeMediaContract } from '@/domain/media/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { createUploadUrl } from './createUploadUrl';
import { removeUnusedMedia } from './unusedMedia';

export function createMediaFunctions({ buildCallable, buildJob }: FunctionBuilders): CloudFunctions {
  return {
    createUploadUrl: buildCallable(createUploadUrlContract, createUploadUrl),
    removeMedia: buildCallable(removeMediaContract, ({ mediaBucket }, { url }, agent) =>
      mediaBucket.removeObject(agent.id, url),
    ),
    removeUnusedMedia: buildJob('30 3 * * *', removeUnusedMedia),
  };
}
