import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingEditor } from '@/components/listingEditor/ListingEditor';
import { NotEditableScreen } from '@/components/listingEditor/NotEditableScreen';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { isListingClosed } from '@/domain/listings/listing';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const { data: listing, ...resource } = useRecord('listings', id);
  const isOwner = useIsOwner(listing);

  if (id && !listing) return <ResourceFallbackScreen title={t('listingEditor.editTitle')} resource={resource} />;
  if (listing && (!isOwner || isListingClosed(listing))) return <NotEditableScreen listing={listing} />;
  return <ListingEditor key={id} listing={listing} initialKind={kind === 'rent' ? 'rent' : 'sale'} />;
}
