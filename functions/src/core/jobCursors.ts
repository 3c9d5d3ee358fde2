import { FieldPath, type CollectionReference, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Day } from '@/domain/time';

import { readPages } from './queries';
import { readDocument } from './records';

/** A server-only document that exists while a daily job's pass is unfinished. Its id is the job's name. */
interface JobCursor {
  day: Day;
  lastDocumentId: string;
}

/**
 * Yields the pages of `collection`, and records each one when the caller asks for the next. After a timeout, a retry
 * on the same `day` continues behind the last recorded page. After a finished pass, the next one starts again.
 */
export async function* readPagesResumably(
  collection: CollectionReference,
  { jobName, day, pageSize }: { jobName: string; day: Day; pageSize: number },
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const db = collection.firestore;
  const cursorRef = db.doc(`jobCursors/${jobName}`);
  const cursor = await readDocument<JobCursor>({ db }, cursorRef.path);
  const query = collection.orderBy(FieldPath.documentId());

  for await (const page of readPages(cursor?.day === day ? query.startAfter(cursor.lastDocumentId) : query, pageSize)) {
    yield page;
    await cursorRef.set({ day, lastDocumentId: page.at(-1)?.id });
  }
  await cursorRef.delete();
}
