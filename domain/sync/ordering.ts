import { isCorrection } from './corrections';
import { listWrittenStrings, type PendingMutation } from './mutation';

/** A mutation depends on earlier mutations of its record, and on the creation of any record that it refers to. */
export function dependsOn(mutation: PendingMutation, earlierMutation: PendingMutation): boolean {
  if (mutation.path === earlierMutation.path) return true;
  return earlierMutation.operation === 'create' && listWrittenStrings(mutation).includes(earlierMutation.recordId);
}

function isSameThread(mutation: PendingMutation, earlierMutation: PendingMutation): boolean {
  const areMessages = mutation.collection === 'messages' && earlierMutation.collection === 'messages';
  return areMessages && mutation.changes.chatId === earlierMutation.changes.chatId;
}

/** True when `mutation` must not be sent while `earlierMutation` is in the queue. */
export function mustWaitFor(mutation: PendingMutation, earlierMutation: PendingMutation): boolean {
  // A text message must not overtake an image that is still uploading.
  if (!earlierMutation.failure) return isSameThread(mutation, earlierMutation) || dependsOn(mutation, earlierMutation);
  if (!dependsOn(mutation, earlierMutation)) return false;
  if (earlierMutation.operation === 'create') return true;
  // The screens do not show the effect of a failed action, so nothing was built on it.
  if (earlierMutation.call || earlierMutation.operation === 'delete') return false;
  // A call can close the record, after which the failed edit could never be applied.
  return mutation.call !== null || isCorrection(mutation, earlierMutation);
}
