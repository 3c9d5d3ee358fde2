import { createUploadUrlContract, removeMediaContract } from '@/domain/media/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createMediaFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    createUploadUrl: buildCallable(createUploadUrlContract, ({ mediaBucket }, request, agent) =>
      mediaBucket.createUploadUrl(agent.id, request),
    ),
    removeMedia: buildCallable(removeMediaContract, ({ mediaBucket }, { url }, agent) =>
      mediaBucket.removeObject(agent.id, url),
    ),
  };
}
