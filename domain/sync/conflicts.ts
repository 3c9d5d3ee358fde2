import { isAutomaticStageChange } from '../clients/stage';
import type { FieldValues } from '../record';
import { listChangedFields, pickFields, type PendingMutation } from './mutation';

/** A field that only describes another one takes the same side in a conflict. */
const PRIMARY_FIELDS: Record<string, string> = {
  thumbnailUrls: 'photoUrls',
  videoCoverUrl: 'videoUrl',
  videoDurationSec: 'videoUrl',
  commissionPercent: 'commission',
};

function getPrimaryField(field: string): string {
  return PRIMARY_FIELDS[field] ?? field;
}

/** Lists the fields of `values` that the agent sees and chooses between. */
export function listPrimaryFields(values: FieldValues): string[] {
  return [...new Set(Object.keys(values).map(getPrimaryField))];
}

/** True when no agent typed the server's value, so that there is nothing to ask. */
function isOverwritable({ collection, baseValues }: PendingMutation, field: string, serverValue: unknown): boolean {
  if (collection === 'clients') return field === 'stage' && isAutomaticStageChange(baseValues.stage, serverValue);
  return (collection === 'chats' && field === 'readCount') || (collection === 'agents' && field === 'language');
}

/** True when the server needs none of the update: it holds the same values, or another phone has read further. */
export function isUpdateRedundant({ collection, changes }: PendingMutation, serverRecord: FieldValues): boolean {
  if (collection === 'chats' && Number(changes.readCount) < Number(serverRecord.readCount)) return true;
  return listChangedFields(serverRecord, changes).length === 0;
}

/** Lists the fields that the server holds with neither the base value nor the new value. */
export function listConflictingFields(mutation: PendingMutation, serverRecord: FieldValues): string[] {
  const changedOnServer = listChangedFields(serverRecord, mutation.baseValues);
  return listChangedFields(serverRecord, mutation.changes).filter(
    (field) => changedOnServer.includes(field) && !isOverwritable(mutation, field, serverRecord[field]),
  );
}

/** Returns `mutation` without the conflicting fields that are not in `keptFields`, ready to be sent again. */
export function applyConflictChoice(mutation: PendingMutation, keptFields: string[]): PendingMutation {
  const serverValues = mutation.failure?.serverValues ?? {};
  const droppedFields = listPrimaryFields(serverValues).filter((field) => !keptFields.includes(field));
  const fields = Object.keys(mutation.changes).filter((field) => !droppedFields.includes(getPrimaryField(field)));
  return {
    ...mutation,
    changes: pickFields(mutation.changes, fields),
    baseValues: pickFields({ ...mutation.baseValues, ...serverValues }, fields),
    failure: null,
  };
}
