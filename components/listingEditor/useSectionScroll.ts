import { useRef, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/tokens';
import type { ListingFormValues } from '@/domain/listings/listingForm';
import type { ListingForm } from '@/hooks/useListingEditor';

export const SECTION_NAMES = ['photos', 'property', 'description', 'media', 'details', 'location', 'private'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** The fields that can be invalid, from top to bottom. */
const FIELDS_BY_SECTION: Partial<Record<SectionName, (keyof ListingFormValues)[]>> = {
  photos: ['photoUrls'],
  property: [
    'community',
    'district',
    'areaM2',
    'price',
    'rooms',
    'halls',
    'bathrooms',
    'floor',
    'totalFloors',
    'address',
  ],
  description: ['title', 'description'],
  details: ['yearBuilt', 'listingVerificationNumber'],
  private: ['building', 'unitNumber', 'propertyOwnerName', 'ownerPhone', 'keyNotes', 'viewingHours', 'privateNotes'],
};

interface SectionScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordSectionOffset: (section: SectionName, offset: number) => void;
  scrollToSection: (section: SectionName) => void;
  showFirstError: (errors: FieldErrors<ListingFormValues>) => void;
}

export function useSectionScroll(form: ListingForm): SectionScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<SectionName, number>());

  function recordSectionOffset(section: SectionName, offset: number): void {
    offsetsRef.current.set(section, offset - spacing.md);
  }

  function scrollToSection(section: SectionName, animated = true): void {
    scrollRef.current?.scrollTo({ y: offsetsRef.current.get(section) ?? 0, animated });
  }

  function showFirstError(errors: FieldErrors<ListingFormValues>): void {
    for (const section of SECTION_NAMES) {
      const field = FIELDS_BY_SECTION[section]?.find((name) => errors[name]);
      if (!field) continue;
      const isTextField = field !== 'photoUrls' && field !== 'district';
      // Focusing scrolls the field clear of the keyboard, and a running animation would override that.
      scrollToSection(section, !isTextField);
      return isTextField ? form.setFocus(field) : Keyboard.dismiss();
    }
  }

  return { scrollRef, recordSectionOffset, scrollToSection, showFirstError };
}
