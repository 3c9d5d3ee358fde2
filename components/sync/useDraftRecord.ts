import { isMirrored } from '@/domain/collections';
import type { FieldValues } from '@/domain/record';
import type { PendingMutation } from '@/domain/sync/mutation';
import { useRecord } from '@/hooks/useRecords';
import { formatListingName } from '@/lib/format/listing';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

function toText(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

/** Returns the record that `mutation` would produce, and the name by which the agent knows it, which can be empty. */
export function useDraftRecord({ collection, recordId, changes }: PendingMutation): {
  record: FieldValues;
  name: string;
} {
  const language = useLanguage();
  // Messages are not mirrored, so a message is named after its chat.
  const { data: storedRecord } = useRecord(
    isMirrored(collection) ? collection : 'chats',
    toText(changes.chatId) ?? recordId,
  );
  const record: FieldValues = { ...storedRecord, ...changes };
  const { data: listing } = useRecord('listings', collection === 'listings' ? recordId : toText(record.listingId));
  const { data: client } = useRecord('clients', toText(record.clientId));
  const relatedNames = joinFacts([listing && formatListingName(listing, language), client?.name]);
  return { record, name: relatedNames || (toText(record.name ?? record.displayName ?? record.title) ?? '') };
}
