import { MIRRORED_COLLECTIONS } from '@/domain/collections';
import { QUERIES } from '@/domain/media/queries';
import { UNUSED_MEDIA_RETENTION_MS } from '@/domain/media/retention';
import { buildMirrorQuery, type QueryDefinition } from '@/domain/query';
import { listStrings } from '@/domain/sync/mutation';
import { MINUTE_MS } from '@/domain/time';

import { processPages, splitIntoChunks } from '../core/batches';
import { hashId } from '../core/hash';
import { buildQuery, queryDocuments, readPages } from '../core/queries';
import type { Dependencies } from '../dependencies';

const CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_CHECKS_PER_SCAN = 500;
const MAX_CONCURRENT_REMOVALS = 20;
const MAX_CONCURRENT_AGENTS = 20;
const RECORD_PAGE_SIZE = 1000;
const USUAL_FILE_HOLDERS = ['listings', 'vrTours'] as const;
/**
 * Every field of every collection that an agent edits is searched, so that a new media field needs no registration.
 * The queries of a stage run concurrently, and the second stage runs only for files that the first did not find.
 */
const SEARCH_STAGES = [
  USUAL_FILE_HOLDERS.map(buildMirrorQuery),
  [
    ...MIRRORED_COLLECTIONS.filter((name) => !USUAL_FILE_HOLDERS.some((holder) => holder === name)).map(
      buildMirrorQuery,
    ),
    QUERIES.messagesWrittenSince,
  ],
];

/** A server-only document: at `checkAt`, remove `url` unless a record written since `writtenSince` contains it. */
interface MediaCheck {
  agentId: string;
  url: string;
  writtenSince: number;
  checkAt: number;
}

function getCheckPath(agentId: string, url: string): string {
  return `mediaChecks/${hashId(agentId, url)}`;
}

/** Call it for files that no record used at `unusedAtMs`: new uploads, and files that a write replaced. */
export async function scheduleMediaChecks(
  { db, getNowMs }: Dependencies,
  agentId: string,
  urls: string[],
  unusedAtMs: number,
): Promise<void> {
  const times = { writtenSince: unusedAtMs - CLOCK_SKEW_MS, checkAt: getNowMs() + UNUSED_MEDIA_RETENTION_MS };
  await Promise.all(
    urls.map((url) => db.doc(getCheckPath(agentId, url)).set({ agentId, url, ...times } satisfies MediaCheck)),
  );
}

async function findUnusedUrls({ db }: Dependencies, agentId: string, checks: MediaCheck[]): Promise<Set<string>> {
  const unusedUrls = new Set(checks.map(({ url }) => url));
  const writtenSince = new Date(Math.min(...checks.map((check) => check.writtenSince)));
  await processPages<QueryDefinition>(SEARCH_STAGES, async (definition) => {
    if (unusedUrls.size === 0) return;
    for await (const page of readPages(buildQuery(db, definition, [agentId, writtenSince]), RECORD_PAGE_SIZE)) {
      listStrings(page.map((document) => document.data())).forEach((text) => unusedUrls.delete(text));
      if (unusedUrls.size === 0) return;
    }
  });
  return unusedUrls;
}

async function runDueChecks(dependencies: Dependencies, agentId: string, nowMs: number): Promise<void> {
  const { db, mediaBucket } = dependencies;
  const checks = await queryDocuments<MediaCheck>(
    { db },
    QUERIES.dueMediaChecksOfAgent,
    [agentId, nowMs],
    MAX_CHECKS_PER_SCAN,
  );
  if (checks.length === 0) return;
  const unusedUrls = await findUnusedUrls(dependencies, agentId, checks);

  async function completeCheck({ url }: MediaCheck): Promise<void> {
    if (unusedUrls.has(url)) await mediaBucket.removeObject(agentId, url);
    await db.doc(getCheckPath(agentId, url)).delete();
  }

  await processPages(splitIntoChunks(checks, MAX_CONCURRENT_REMOVALS), completeCheck);
}

async function* readDueAgentIds({ db }: Dependencies, nowMs: number): AsyncGenerator<string[]> {
  for await (const page of readPages(buildQuery(db, QUERIES.dueMediaChecks, [nowMs]))) {
    yield* splitIntoChunks([...new Set<string>(page.map((check) => check.get('agentId')))], MAX_CONCURRENT_AGENTS);
  }
}

/** Works through the due checks agent by agent. A run that fails or times out leaves the rest to the next run. */
export function removeUnusedMedia(dependencies: Dependencies): Promise<void> {
  const nowMs = dependencies.getNowMs();
  return processPages(readDueAgentIds(dependencies, nowMs), (agentId) => runDueChecks(dependencies, agentId, nowMs));
}
