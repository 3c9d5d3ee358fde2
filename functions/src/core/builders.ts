import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type * as z from 'zod/mini';

import type { Agent } from '@/domain/agents/agent';
import { FUNCTIONS_REGION, type CallableContract } from '@/domain/callable';
import { getRecordPath, type CollectionName, type RecordTypes } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import { decodeRecord } from '@/domain/record';

import type { Dependencies } from '../dependencies';
import type { PartnerName } from '../partners/client';
import { getCaller, requireActiveAgent, toHttpsError, type Caller } from './callable';
import { MAX_BODY_BYTES, parseInput } from './input';
import { handleWebhook } from './webhook';

/** `before` and `after` include tombstones. They can be stale: read `ref` for the current state. */
export interface RecordChange<Item> {
  ref: DocumentReference;
  before: Item | undefined;
  after: Item | undefined;
}

export type CloudFunctions = Record<string, object>;

type CallableBuilder<Context> = <Input extends z.ZodMiniType, Result extends z.ZodMiniType>(
  contract: CallableContract<Input, Result>,
  handler: (dependencies: Dependencies, input: z.output<Input>, context: Context) => Promise<z.input<Result> | void>,
  limits?: Pick<GlobalOptions, 'memory' | 'timeoutSeconds' | 'concurrency'> & { maxBodyBytes?: number },
) => object;

/** Turns plain handlers into Cloud Functions. */
export interface FunctionBuilders {
  /** Requires an active agent, and passes it to the handler. */
  buildCallable: CallableBuilder<Agent>;
  /** For callers who have no agent document yet. */
  buildPublicCallable: CallableBuilder<Caller>;
  buildWebhook: <Schema extends z.ZodMiniType>(
    partner: PartnerName,
    schema: Schema,
    handler: (dependencies: Dependencies, input: z.output<Schema>) => Promise<object | void>,
  ) => object;
  /** `schedule` is a cron expression in Asia/Shanghai. */
  buildJob: (schedule: string, handler: (dependencies: Dependencies) => Promise<void>) => object;
  buildTrigger: <Collection extends CollectionName>(
    collection: Collection,
    handler: (dependencies: Dependencies, change: RecordChange<RecordTypes[Collection]>) => Promise<void>,
  ) => object;
}

function decodeVersion<Item>(snapshot: DocumentSnapshot): Item | undefined {
  const documentData = snapshot.data();
  return documentData && decodeRecord<Item>(snapshot.id, documentData);
}

export function createBuilders(
  getDependencies: () => Dependencies,
  secrets: GlobalOptions['secrets'],
): FunctionBuilders {
  const options = { region: FUNCTIONS_REGION, secrets };

  const buildPublicCallable: CallableBuilder<Caller> = (
    contract,
    handler,
    { maxBodyBytes = MAX_BODY_BYTES, ...limits } = {},
  ) =>
    onCall({ ...options, ...limits }, async (request) => {
      try {
        const { rawBody = Buffer.alloc(0) } = request.rawRequest;
        if (rawBody.length > maxBodyBytes) {
          throw new AppError('invalidInput', `body (${rawBody.length} bytes) exceeds ${maxBodyBytes} bytes`);
        }
        const input = parseInput(contract.inputSchema, request.data ?? {});
        return (await handler(getDependencies(), input, getCaller(request))) ?? {};
      } catch (error) {
        throw toHttpsError(error);
      }
    });

  return {
    buildPublicCallable,
    buildCallable: (contract, handler, limits) =>
      buildPublicCallable(
        contract,
        async (dependencies, input, caller) =>
          handler(dependencies, input, await requireActiveAgent(dependencies, caller)),
        limits,
      ),
    buildWebhook: (partner, schema, handler) =>
      onRequest(options, async (request, response) => {
        const dependencies = getDependencies();
        const { secret } = dependencies.getPartnerSettings(partner);
        const reply = await handleWebhook(request, secret, (body) => handler(dependencies, parseInput(schema, body)));
        response.status(reply.status).json(reply.body);
      }),
    buildJob: (schedule, handler) =>
      onSchedule({ ...options, schedule, timeZone: 'Asia/Shanghai', timeoutSeconds: 540, retryCount: 3 }, () =>
        handler(getDependencies()),
      ),
    buildTrigger: (collection, handler) => {
      const document = getRecordPath(collection, '{recordId}', { clientId: '{clientId}', chatId: '{chatId}' });
      return onDocumentWritten({ ...options, document, retry: true }, async ({ data: change }) => {
        if (!change) return;
        const dependencies = getDependencies();
        const ref = dependencies.db.doc(change.after.ref.path);
        await handler(dependencies, { ref, before: decodeVersion(change.before), after: decodeVersion(change.after) });
      });
    },
  };
}
