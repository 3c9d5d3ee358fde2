import { useEffect, useEffectEvent, useState } from 'react';

import { pickContentFields, type ListingFormValues } from '@/domain/listings/listingForm';
import type { Listing } from '@/domain/listings/listing';
import type { PriceUnit } from '@/domain/parsing/numbers';
import { listChangedFields, pickFields } from '@/domain/sync/mutation';
import { Autosave, type AutosaveEntry } from '@/lib/autosave';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';

/** Only edited fields are stored, so that restoring them does not undo what changed elsewhere in the meantime. */
interface UnsavedEdits {
  editedValues: Partial<ListingFormValues>;
  /** The values that the edits replace. They let the mutation queue detect a conflict. For a new listing, its initial kind. */
  baseValues: Partial<Listing>;
  salePriceUnit: PriceUnit;
}

export type RestoredEdits = AutosaveEntry<UnsavedEdits> | null;
export type AutosaveStatus = 'idle' | 'saved' | 'failed';

interface ListingAutosave {
  hasChanges: boolean;
  autosaveStatus: AutosaveStatus;
  removeAutosave: () => Promise<void>;
}

function getFormName(listingId = 'new'): string {
  return `listing-${listingId}`;
}

/** Reads what an earlier editor left unsaved. Returns undefined while it reads, and null when there is nothing. */
export function useRestoredEdits(listingId: string | undefined): RestoredEdits | undefined {
  const account = useAccount();
  const { secureStore } = useServices();
  const [edits, setEdits] = useState<RestoredEdits>();

  useEffect(() => {
    new Autosave<UnsavedEdits>(account, secureStore, getFormName(listingId))
      .readEntry()
      .then(setEdits, () => setEdits(null));
  }, [account, secureStore, listingId]);

  return edits;
}

/** Stores the difference between `values` and `savedValues` after every change, because a killed app gets no notice. */
export function useListingAutosave(
  baseListing: Listing | undefined,
  savedValues: ListingFormValues,
  values: ListingFormValues,
): ListingAutosave {
  const account = useAccount();
  const { secureStore } = useServices();
  const [status, setStatus] = useState<AutosaveStatus>('idle');
  const autosave = new Autosave<UnsavedEdits>(account, secureStore, getFormName(baseListing?.id));
  const editedFields = listChangedFields(savedValues, pickContentFields(values));
  const typedPhone = values.ownerPhone === savedValues.ownerPhone ? null : values.ownerPhone;
  const hasChanges = editedFields.length > 0 || typedPhone !== null;

  const writeEdits = useEffectEvent((currentValues: ListingFormValues) => {
    if (!hasChanges) return autosave.removeEntry();
    return autosave.writeContent({
      editedValues: pickFields(currentValues, editedFields),
      baseValues: baseListing ? pickFields(baseListing, editedFields) : { kind: savedValues.kind },
      salePriceUnit: currentValues.salePriceUnit,
    });
  });
  const writePhone = useEffectEvent((phone: string | null) => autosave.writeSecret(phone));

  useEffect(() => {
    writeEdits(values).then(
      () => setStatus('saved'),
      () => setStatus('failed'),
    );
  }, [values]);

  useEffect(() => {
    writePhone(typedPhone).catch(() => setStatus('failed'));
  }, [typedPhone]);

  return { hasChanges, autosaveStatus: hasChanges ? status : 'idle', removeAutosave: () => autosave.removeEntry() };
}
