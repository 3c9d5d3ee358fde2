import {
  createLiveIngestContract,
  endLiveSessionContract,
  recordLiveHeartbeatContract,
  retryTourContract,
  saveTourContract,
} from '@/domain/studio/contracts';
import { audienceReportSchema } from '@/domain/studio/liveAudience';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { syncToPortal } from '../portal/portalSync';
import {
  createLiveIngest,
  endLiveSession,
  expireLiveSessions,
  recordAudience,
  recordLiveHeartbeat,
} from './liveSessions';
import { livePortalTarget } from './portalTargets';
import { processTour } from './processTour';
import { retryTour, saveTour } from './tours';

export function createStudioFunctions(builders: FunctionBuilders): CloudFunctions {
  const { buildCallable, buildJob, buildTrigger, buildWebhook } = builders;
  return {
    saveTour: buildCallable(saveTourContract, saveTour),
    retryTour: buildCallable(retryTourContract, retryTour),
    processTour: buildTrigger('vrTours', processTour),
    createLiveIngest: buildCallable(createLiveIngestContract, createLiveIngest),
    recordLiveHeartbeat: buildCallable(recordLiveHeartbeatContract, recordLiveHeartbeat),
    endLiveSession: buildCallable(endLiveSessionContract, endLiveSession),
    expireLiveSessions: buildJob('* * * * *', expireLiveSessions),
    portalLiveWebhook: buildWebhook('portal', audienceReportSchema, recordAudience),
    syncLiveSession: buildTrigger('liveSessions', (dependencies, { ref }) =>
      syncToPortal(dependencies, livePortalTarget, ref),
    ),
  };
}
