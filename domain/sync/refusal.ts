import type { ErrorCode } from '../errors';
import { listingContentSchema } from '../listings/listing';
import { listPublishingIssues } from '../listings/publishing';
import type { FieldValues } from '../record';
import { listConflictingFields } from './conflicts';
import { pickFields, type MutationFailure, type PendingMutation } from './mutation';

function findClosedCode({ collection }: PendingMutation, { status, stage }: FieldValues): ErrorCode | undefined {
  if (collection === 'listings' && status === 'traded') return 'listingTraded';
  if (collection === 'listings' && status === 'removed') return 'listingRemoved';
  return collection === 'deals' && (stage === 'done' || stage === 'cancelled') ? 'dealClosed' : undefined;
}

function findListingIssue(listing: FieldValues): ErrorCode | undefined {
  const content = listingContentSchema.safeParse(listing);
  if (!content.success) return 'invalidInput';
  const [issue] = listing.status === 'draft' ? [] : listPublishingIssues(content.data);
  // The message of `required` names no field, because it is written for a form.
  return issue?.field === 'district' ? 'unknownDistrict' : issue?.code;
}

/** Returns the reason not to send an update. For a closed record the agent is not asked to choose between values. */
export function findUpdateFailure(mutation: PendingMutation, serverRecord: FieldValues): MutationFailure | null {
  const conflictingFields = listConflictingFields(mutation, serverRecord);
  if (conflictingFields.length === 0) return null;
  const closedCode = findClosedCode(mutation, serverRecord);
  return closedCode
    ? { code: closedCode }
    : { code: 'conflict', serverValues: pickFields(serverRecord, conflictingFields) };
}

/** Derives the reason for a write that the rules denied, because Firestore reports none. */
export function explainRefusal(mutation: PendingMutation, serverRecord: FieldValues = {}): MutationFailure {
  const issueCode =
    mutation.collection === 'listings' ? findListingIssue({ ...serverRecord, ...mutation.changes }) : undefined;
  return { code: findClosedCode(mutation, serverRecord) ?? issueCode ?? 'notAllowed' };
}
