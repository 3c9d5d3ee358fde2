import { pickFields, type PendingMutation } from './mutation';

// Every function here takes mutations of one record.

function isDirectUpdate({ operation, call }: PendingMutation): boolean {
  return operation === 'update' && !call;
}

/** A change of `status` shares every field, because publishing validates all of them. */
function sharesFields(mutation: PendingMutation, earlierMutation: PendingMutation): boolean {
  return Object.keys(mutation.changes).some((field) => field === 'status' || field in earlierMutation.changes);
}

/** A listing is deleted by its status, and any other record by a tombstone. */
export function isDeletion({ operation, changes }: PendingMutation): boolean {
  return operation === 'delete' || changes.status === 'removed';
}

/** True when `mutation` makes `failedMutation` pointless: it deletes the record, or repeats the call with new input. */
export function isReplacement(mutation: PendingMutation, failedMutation: PendingMutation): boolean {
  if (isDeletion(mutation)) return true;
  return (
    failedMutation.operation !== 'create' && mutation.call !== null && mutation.call.name === failedMutation.call?.name
  );
}

/** True when `mutation` edits a field of `failedMutation` again. */
export function isCorrection(mutation: PendingMutation, failedMutation: PendingMutation): boolean {
  if (!isDirectUpdate(mutation) || failedMutation.call || failedMutation.operation === 'delete') return false;
  return sharesFields(mutation, failedMutation);
}

/**
 * Folds the first correction into `failedMutation`, so that the refused value is never sent again. An update between
 * the two is folded in only when the correction builds on it; the others stay separate drafts.
 */
export function mergeCorrection(
  failedMutation: PendingMutation,
  laterMutations: PendingMutation[],
): { mergedMutation: PendingMutation; absorbedMutations: PendingMutation[] } {
  const correctionIndex = laterMutations.findIndex((mutation) => isCorrection(mutation, failedMutation));
  const absorbedMutations = laterMutations.slice(correctionIndex, correctionIndex + 1);
  for (const mutation of laterMutations.slice(0, correctionIndex).filter(isDirectUpdate).reverse()) {
    if (absorbedMutations.some((absorbed) => sharesFields(absorbed, mutation))) absorbedMutations.unshift(mutation);
  }
  const mergedMutation = absorbedMutations.reduce<PendingMutation>(
    (merged, { changes, baseValues }) => ({
      ...merged,
      changes: { ...merged.changes, ...changes },
      baseValues: { ...baseValues, ...merged.baseValues },
    }),
    { ...failedMutation, failure: null },
  );
  return { mergedMutation, absorbedMutations };
}

/**
 * Returns the `laterMutations` whose base values came from `discardedMutation`, with its base values instead.
 * The server never held the discarded values, so they would be reported as a conflict.
 */
export function rebaseMutations(
  laterMutations: PendingMutation[],
  discardedMutation: PendingMutation,
): PendingMutation[] {
  const remainingFields = new Set(Object.keys(discardedMutation.baseValues));
  return laterMutations.flatMap((mutation) => {
    const fields = Object.keys(mutation.baseValues).filter((field) => remainingFields.delete(field));
    if (fields.length === 0) return [];
    return { ...mutation, baseValues: { ...mutation.baseValues, ...pickFields(discardedMutation.baseValues, fields) } };
  });
}
