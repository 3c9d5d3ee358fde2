import { listingContentSchema } from '../listings/listing';
import { listPublishingIssues } from '../listings/publishing';
import type { FieldValues } from '../record';
import type { MutationFailure, PendingMutation } from './mutation';

function explainListingRefusal(serverRecord: FieldValues, changes: FieldValues): MutationFailure {
  if (serverRecord.status === 'traded') return { code: 'listingTraded' };
  if (serverRecord.status === 'removed') return { code: 'listingRemoved' };
  const mergedRecord = { ...serverRecord, ...changes };
  const content = listingContentSchema.safeParse(mergedRecord);
  if (!content.success) return { code: 'invalidInput' };
  const [issue] = mergedRecord.status === 'draft' ? [] : listPublishingIssues(content.data);
  return { code: issue?.code ?? 'notAllowed' };
}

/** Derives the reason for a write that the rules denied, because Firestore reports none. */
export function explainRefusal(mutation: PendingMutation, serverRecord: FieldValues = {}): MutationFailure {
  if (mutation.collection === 'listings') return explainListingRefusal(serverRecord, mutation.changes);
  return { code: 'notAllowed' };
}
