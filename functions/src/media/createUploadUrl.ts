import type { Agent } from '@/domain/agents/agent';

import type { Dependencies } from '../dependencies';
import type { UploadRequest, UploadTarget } from './mediaBucket';
import { scheduleMediaChecks } from './unusedMedia';

/** Also schedules the check that removes the file if the agent never saves it into a record. */
export async function createUploadUrl(
  dependencies: Dependencies,
  request: UploadRequest,
  agent: Agent,
): Promise<UploadTarget> {
  const target = await dependencies.mediaBucket.createUploadUrl(agent.id, request);
  await scheduleMediaChecks(dependencies, agent.id, [target.url], dependencies.getNowMs());
  return target;
}
