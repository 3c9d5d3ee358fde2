import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/domain/errors';
import { listAdvertisingIssues } from '@/domain/listings/advertising';
import type { Listing } from '@/domain/listings/listing';
import type { ListingFormValues } from '@/domain/listings/listingForm';
import { useIsOnline } from '@/hooks/useConnection';
import type { ListingForm } from '@/hooks/useListingEditor';
import { playSuccessHaptic } from '@/lib/haptics';

import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';

type SaveListing = (options: { shouldPublish: boolean }) => Promise<void>;

interface SubmissionOptions {
  form: ListingForm;
  savedListing: Listing | undefined;
  saveListing: SaveListing;
  onInvalid: (errors: FieldErrors<ListingFormValues>) => void;
}

interface Submission {
  /** Validates the form, asks about forbidden phrases, saves, and sets `isSubmitted`. */
  submitListing: SaveListing;
  /** Saves a new listing as a draft and keeps the editor open. Throws `invalidInput` when the form is invalid. */
  ensureListingExists: () => Promise<void>;
  isSubmitted: boolean;
}

export function useSubmitListing({ form, savedListing, saveListing, onInvalid }: SubmissionOptions): Submission {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const isOnline = useIsOnline();
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function confirmWording(values: ListingFormValues): Promise<boolean> {
    const phrases = listAdvertisingIssues(values).flatMap((issue) => issue.phrases);
    if (phrases.length === 0) return true;
    return confirmAction({
      title: t('listingEditor.advertising.confirmTitle'),
      message: t('listingEditor.advertising.confirmMessage', {
        phrases: phrases.join(t('listingEditor.listSeparator')),
      }),
      confirmLabel: t('listingEditor.advertising.publishAnyway'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  function submitListing({ shouldPublish }: { shouldPublish: boolean }): Promise<void> {
    form.setValue('status', shouldPublish ? 'published' : (savedListing?.status ?? 'draft'));
    return form.handleSubmit(async (values) => {
      if (values.status !== 'draft' && !(await confirmWording(values))) return;
      await saveListing({ shouldPublish });
      if (shouldPublish) playSuccessHaptic();
      const outcome = shouldPublish ? 'published' : 'saved';
      showToast(t(`listingEditor.outcomes.${outcome}.${isOnline ? 'online' : 'offline'}`));
      setIsSubmitted(true);
    }, onInvalid)();
  }

  async function ensureListingExists(): Promise<void> {
    if (savedListing) return;
    form.setValue('status', 'draft');
    await form.handleSubmit(
      () => saveListing({ shouldPublish: false }),
      (errors) => {
        onInvalid(errors);
        throw new AppError('invalidInput', `The draft has invalid fields: ${Object.keys(errors).join(', ')}`);
      },
    )();
  }

  return { submitListing, ensureListingExists, isSubmitted };
}
