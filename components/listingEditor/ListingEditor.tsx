import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing, ListingKind } from '@/domain/listings/listing';
import { useRestoredEdits, type RestoredEdits } from '@/hooks/useListingAutosave';
import { useListingEditor } from '@/hooks/useListingEditor';
import { usePhotoImport } from '@/hooks/useListingPhotos';
import { useRecord } from '@/hooks/useRecords';
import { goBack } from '@/lib/navigation';

import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { useConfirm } from '../ui/SheetProvider';
import { CardsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { BasicFieldsCard } from './BasicFieldsCard';
import { DescriptionCard } from './DescriptionCard';
import { DetailsCard } from './DetailsCard';
import { LeaveGuard } from './LeaveGuard';
import { LocationCard } from './LocationCard';
import { MediaCard } from './MediaCard';
import { PhotosCard } from './PhotosCard';
import { PrivateCard } from './PrivateCard';
import { QualityCard } from './QualityCard';
import { SECTION_NAMES, useSectionScroll, type SectionName } from './useSectionScroll';
import { useSubmitListing } from './useSubmitListing';

interface ListingEditorProps {
  listing: Listing | undefined;
  initialKind: ListingKind;
}

interface EditorFormProps extends ListingEditorProps {
  title: string;
  restoredEdits: RestoredEdits;
}

function RestoredNotice({ onDiscard }: { onDiscard: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function discardEdits(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('common.discardChanges'),
      message: t('listingEditor.leave.discardHint'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  return (
    <Notice
      icon="history"
      message={t('listingEditor.restored')}
      action={{ label: t('common.discard'), onPress: discardEdits }}
    />
  );
}

function EditorForm({ title, listing, initialKind, restoredEdits }: EditorFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, listingId, hasChanges, autosaveStatus, saveListing, resetEditor, discardUnsavedFiles } =
    useListingEditor(listing, restoredEdits, initialKind);
  const savedListing = useRecord('listings', listingId).data;
  const photoImport = usePhotoImport(form);
  const { scrollRef, recordSectionOffset, scrollToSection, showFirstError } = useSectionScroll(form);
  const { submitListing, ensureListingExists, isSubmitted } = useSubmitListing({
    form,
    savedListing,
    saveListing,
    onInvalid: showFirstError,
  });
  const [hasRestoredEdits, setHasRestoredEdits] = useState(restoredEdits !== null);
  if (hasRestoredEdits && !hasChanges) setHasRestoredEdits(false);

  function closeEditor(): void {
    discardUnsavedFiles();
    if (listing) goBack();
    else router.replace(`/listings/${listingId}`);
  }

  const sections: Record<SectionName, ReactNode> = {
    photos: <PhotosCard form={form} photoImport={photoImport} />,
    property: <BasicFieldsCard form={form} listingId={listingId} />,
    description: <DescriptionCard form={form} />,
    media: <MediaCard form={form} listingId={listingId} ensureListingExists={ensureListingExists} />,
    details: <DetailsCard form={form} />,
    location: <LocationCard form={form} />,
    private: <PrivateCard form={form} listingId={listingId} />,
  };
  const disabled = photoImport.pendingCount > 0 || isSubmitted;
  const saveAction = { disabled, onPress: () => submitListing({ shouldPublish: false }) };
  const footer =
    savedListing && savedListing.status !== 'draft' ? (
      <Button fill label={t('common.save')} {...saveAction} />
    ) : (
      <>
        <Column fill>
          <Button variant="secondary" label={t('listingEditor.saveDraft')} {...saveAction} />
        </Column>
        <Column fill>
          <Button
            label={t('listingEditor.publish')}
            disabled={disabled}
            onPress={() => submitListing({ shouldPublish: true })}
          />
        </Column>
      </>
    );
  const autosaveLabel = autosaveStatus === 'saved' && (
    <Text variant="secondary" color="tertiary" numberOfLines={1}>
      {t('listingEditor.autosaved')}
    </Text>
  );

  return (
    <Screen title={title} actions={autosaveLabel} footer={footer}>
      {autosaveStatus === 'failed' && (
        <Notice isBanner tone="error" icon="circleAlert" message={t('errors.storageFull')} />
      )}
      <ScrollBody ref={scrollRef}>
        {hasRestoredEdits && <RestoredNotice onDiscard={resetEditor} />}
        <QualityCard form={form} vrTourId={savedListing?.vrTourId} onOpenSection={scrollToSection} />
        {SECTION_NAMES.map((name) => (
          <View key={name} onLayout={({ nativeEvent }) => recordSectionOffset(name, nativeEvent.layout.y)}>
            {sections[name]}
          </View>
        ))}
      </ScrollBody>
      <LeaveGuard
        hasChanges={hasChanges}
        isSubmitted={isSubmitted}
        onSubmitted={closeEditor}
        onDiscard={() => resetEditor().then(discardUnsavedFiles)}
      />
    </Screen>
  );
}

/** Edits `listing`, or without it a new listing of `initialKind`. */
export function ListingEditor({ listing, initialKind }: ListingEditorProps): ReactNode {
  const { t } = useTranslation();
  const restoredEdits = useRestoredEdits(listing?.id);
  const title = t(listing ? 'listingEditor.editTitle' : 'listingEditor.newTitle');
  if (restoredEdits !== undefined)
    return <EditorForm title={title} listing={listing} initialKind={initialKind} restoredEdits={restoredEdits} />;
  return (
    <Screen title={title}>
      <ScrollBody>
        <CardsSkeleton heights={[72, 160, 360]} />
      </ScrollBody>
    </Screen>
  );
}
