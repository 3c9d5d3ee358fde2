/** Fields of every document that belongs to an agent. Times are epoch milliseconds. */
export interface OwnedRecord {
  id: string;
  agentId: string;
  /** Stored as a server timestamp. Every visible change sets it, or mirrors miss the change. */
  updatedAt: number;
  /** Marks a tombstone, which has no other content. */
  isDeleted?: true;
}

export type RecordContent<Record extends OwnedRecord> = Omit<Record, keyof OwnedRecord>;
export type FieldValues = Record<string, unknown>;

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Converts document data to a record. Rules and handlers validate every write, so reads are not validated again. */
export function decodeRecord<Decoded>(id: string, documentData: FieldValues): Decoded {
  const record: FieldValues = { id };
  for (const [field, value] of Object.entries(documentData)) {
    if (field !== 'mutationIds') record[field] = isTimestamp(value) ? value.toMillis() : value;
  }
  return record as Decoded;
}
