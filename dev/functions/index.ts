import { onRequest } from 'firebase-functions/v2/https';
import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '@/domain/callable';
import { createFunctions } from '@/functions/src/createFunctions';

import { createLocalEnvironment } from '../backend/environment';

const cloudFunctions = createFunctions(() => createLocalEnvironment());

/** Runs the scheduled function named by `?name=`, because the emulator never fires schedules. */
const runJob = onRequest({ region: FUNCTIONS_REGION, timeoutSeconds: 540 }, async (request, response) => {
  const name = String(request.query.name);
  const job: Partial<ScheduleFunction> | undefined = cloudFunctions[name];
  if (!job?.__endpoint?.scheduleTrigger) {
    response.status(404).json({ error: `name (${name}) is not a scheduled function` });
    return;
  }
  await job.run?.({ scheduleTime: new Date().toISOString() });
  response.json({});
});

module.exports = { ...cloudFunctions, runJob };
