import type { CallableContract } from '@/domain/callable';
import { getRecordPath, type CollectionName, type RecordTypes } from '@/domain/collections';
import { MASKED_PHONE_FIELDS, setContactPhoneContract } from '@/domain/contacts/contracts';
import { maskPhone } from '@/domain/phone';
import type { FieldValues, RecordContent } from '@/domain/record';
import { listChangedFields, pickFields } from '@/domain/sync/mutation';
import type * as z from '@/vendor/zod';

import type { MutationQueue, NewMutation } from './mutationQueue';

/** What a queued callable is expected to do to a record. The screens show it until the server has answered. */
interface PredictedEffect<Collection extends CollectionName> {
  collection: Collection;
  recordId: string;
  operation: NewMutation['operation'];
  changes?: Partial<RecordTypes[Collection]>;
}

function locateRecord(collection: CollectionName, recordId: string, fields: object): Omit<NewMutation, 'operation'> {
  const path = getRecordPath(collection, recordId, { ...fields });
  return { collection, recordId, path, changes: {}, baseValues: {}, call: null };
}

/**
 * The only way in which the app edits records, online and offline alike. Each method resolves once the edit is stored
 * on the device and visible in the views, and throws `storageFull` when it could not be stored.
 */
export class RecordWriter {
  constructor(private readonly queue: MutationQueue) {}

  createRecord<Collection extends CollectionName>(
    collection: Collection,
    recordId: string,
    content: RecordContent<RecordTypes[Collection]>,
  ): Promise<void> {
    return this.queue.addMutation({
      ...locateRecord(collection, recordId, content),
      operation: 'create',
      changes: content,
    });
  }

  /** Queues the `values` that differ from `baseRecord`, which is the record as the agent saw it before editing. */
  async updateRecord<Collection extends CollectionName>(
    collection: Collection,
    baseRecord: RecordTypes[Collection],
    values: Partial<RecordTypes[Collection]>,
  ): Promise<void> {
    const changedFields = listChangedFields(baseRecord, values);
    if (changedFields.length === 0) return;
    await this.queue.addMutation({
      ...locateRecord(collection, baseRecord.id, baseRecord),
      operation: 'update',
      changes: pickFields(values, changedFields),
      baseValues: pickFields(baseRecord, changedFields),
    });
  }

  deleteRecord<Collection extends CollectionName>(
    collection: Collection,
    record: RecordTypes[Collection],
  ): Promise<void> {
    return this.queue.addMutation({ ...locateRecord(collection, record.id, record), operation: 'delete' });
  }

  /** Queues a write that only the server may make. The callable must be idempotent. */
  queueCall<Input extends z.ZodMiniType<unknown, FieldValues>, Collection extends CollectionName>(
    { name }: CallableContract<Input>,
    input: z.input<Input>,
    { collection, recordId, operation, changes = {} }: PredictedEffect<Collection>,
  ): Promise<void> {
    const call = { name, input, hasSecretInput: false };
    return this.queue.addMutation({ ...locateRecord(collection, recordId, changes), operation, changes, call });
  }

  /** The raw number waits in the secure store. An empty `normalizedPhone` removes the number. */
  setContactPhone(collection: 'clients' | 'listings', recordId: string, normalizedPhone: string): Promise<void> {
    const phoneMasked = normalizedPhone ? maskPhone(normalizedPhone) : null;
    return this.queue.addMutation(
      {
        ...locateRecord(collection, recordId, {}),
        operation: 'update',
        changes: { [MASKED_PHONE_FIELDS[collection]]: phoneMasked },
        call: { name: setContactPhoneContract.name, input: { collection, recordId }, hasSecretInput: true },
      },
      { phone: normalizedPhone },
    );
  }
}
