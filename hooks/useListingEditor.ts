import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  buildEmptyListingContent,
  listingContentSchema,
  type Listing,
  type ListingKind,
} from '@/domain/listings/listing';
import {
  buildListingFormValues,
  isMaskedPhone,
  listingFormSchema,
  readListingContent,
  type ListingFormValues,
} from '@/domain/listings/listingForm';
import { createResolver } from '@/lib/createResolver';
import { listMediaUrls } from '@/domain/listings/listingMedia';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { normalizePhone } from '@/domain/phone';
import { listStrings } from '@/domain/sync/mutation';
import { useLanguage } from '@/lib/i18n';

import { useAccount } from './useAccount';
import { useListingAutosave, type AutosaveStatus, type RestoredEdits } from './useListingAutosave';
import { useProfile } from './useProfile';

export type ListingForm = UseFormReturn<ListingFormValues>;

interface ListingEditorState {
  form: ListingForm;
  listingId: string;
  hasChanges: boolean;
  autosaveStatus: AutosaveStatus;
  /** Queues the form's values, which must be valid. Without `shouldPublish` the listing keeps its status. */
  saveListing: (options: { shouldPublish: boolean }) => Promise<void>;
  /** Returns the form to the saved listing and removes the autosave. */
  resetEditor: () => Promise<void>;
  /** Call it only when the editor closes, because until then Undo can bring a removed photo back. */
  discardUnsavedFiles: () => void;
}

/** Renders the caller on every change of the form. */
export function useListingFormValues({ control }: ListingForm): ListingFormValues {
  // useWatch types the values as partial, but the form has a default for each.
  return useWatch({ control }) as ListingFormValues;
}

/** Remembers each file that the form has held. Returns a function that discards those that no listing or draft uses. */
function useDiscardUnsavedFiles(values: ListingFormValues, baseListing: Listing | undefined): () => void {
  const { uploads, mirrors, queue } = useAccount();
  const heldUrisRef = useRef(new Set<string>());

  useEffect(() => {
    listMediaUrls(values).forEach((uri) => heldUrisRef.current.add(uri));
  }, [values]);

  return () => {
    const heldUris = [...heldUrisRef.current];
    heldUrisRef.current.clear();
    const listingUrls = mirrors.getView('listings').store.getState().records.map(listMediaUrls);
    void uploads.discardFiles(heldUris, listStrings([baseListing, listingUrls, queue.store.getState().mutations]));
  };
}

/** `initialKind` applies to a new listing without `restoredEdits`. */
export function useListingEditor(
  listing: Listing | undefined,
  restoredEdits: RestoredEdits,
  initialKind: ListingKind,
): ListingEditorState {
  const { writer, mirrors } = useAccount();
  const kind = restoredEdits ? (restoredEdits.content.baseValues.kind ?? 'sale') : initialKind;
  const emptyContent = { ...buildEmptyListingContent(useProfile().city), kind };
  const defaultPriceUnit = getInputPriceUnit('sale', useLanguage());
  const [salePriceUnit] = useState(restoredEdits?.content.salePriceUnit ?? defaultPriceUnit);
  const [listingId] = useState(() => listing?.id ?? randomUUID());
  // The listing as the agent saw it before editing. Later versions are not merged in, so that a conflict is detected.
  const [baseListing, setBaseListing] = useState(listing && { ...listing, ...restoredEdits?.content.baseValues });
  const savedValues = buildListingFormValues(baseListing ?? emptyContent, salePriceUnit);

  const form = useForm<ListingFormValues>({
    resolver: createResolver(listingFormSchema),
    mode: 'onTouched',
    shouldFocusError: false,
    defaultValues: {
      ...savedValues,
      ...restoredEdits?.content.editedValues,
      ownerPhone: restoredEdits?.secret ?? savedValues.ownerPhone,
    },
  });
  const values = useListingFormValues(form);
  const { removeAutosave, ...autosaveState } = useListingAutosave(baseListing, savedValues, values);
  const discardUnsavedFiles = useDiscardUnsavedFiles(values, baseListing);

  async function resetEditor(): Promise<void> {
    const savedListing = mirrors.getView('listings').store.getState().recordsById.get(listingId);
    setBaseListing(savedListing);
    form.reset(buildListingFormValues(savedListing ?? emptyContent, salePriceUnit), { keepFieldsRef: true });
    await removeAutosave();
  }

  async function saveListing({ shouldPublish }: { shouldPublish: boolean }): Promise<void> {
    const { ownerPhone } = form.getValues();
    const content = listingContentSchema.parse(readListingContent(form.getValues()));
    const status = shouldPublish ? 'published' : (baseListing?.status ?? 'draft');
    if (baseListing) await writer.updateRecord('listings', baseListing, { ...content, status });
    else await writer.createRecord('listings', listingId, { ...content, status, createdAt: Date.now() });
    if (ownerPhone !== savedValues.ownerPhone && !isMaskedPhone(ownerPhone)) {
      await writer.setContactPhone('listings', listingId, normalizePhone(ownerPhone));
    }
    await resetEditor();
  }

  return { form, listingId, ...autosaveState, saveListing, resetEditor, discardUnsavedFiles };
}
