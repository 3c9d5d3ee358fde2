import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageContent } from '@/domain/chats/chat';
import { useRecords } from '@/hooks/useRecords';
import { useAddImage } from '@/hooks/useUploads';
import { pickImages } from '@/lib/media/pickImages';
import { PHOTO_MAX_EDGE } from '@/lib/media/prepareImage';

import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import { IconButton } from '../ui/Button';
import { ActionSheet } from '../ui/OptionSheet';

const MAX_PICKED_IMAGE_COUNT = 9;

interface AttachButtonProps {
  clientId: string | undefined;
  onSend: (content: MessageContent) => Promise<void>;
}

export function AttachButton({ clientId, onSend }: AttachButtonProps): ReactNode {
  const { t } = useTranslation();
  const addImage = useAddImage();
  const listings = useRecords('listings').data;
  const [openSheet, setOpenSheet] = useState<'menu' | 'listings' | null>(null);

  async function sendImages(): Promise<void> {
    for (const asset of await pickImages(MAX_PICKED_IMAGE_COUNT)) {
      const { uri, width, height } = await addImage(asset.uri, PHOTO_MAX_EDGE);
      await onSend({ type: 'image', url: uri, width, height });
    }
  }

  return (
    <>
      <IconButton icon="plus" label={t('chats.attach')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={t('chats.attach')}
        actions={[
          { label: t('chats.attachListing'), icon: 'building2', onPress: () => setOpenSheet('listings') },
          { label: t('chats.attachPhoto'), icon: 'images', onPress: sendImages },
          clientId !== undefined && {
            label: t('chats.bookViewing'),
            icon: 'calendarPlus',
            onPress: () => router.push(`/agenda/viewing?clientId=${clientId}`),
          },
          { label: t('chats.quickReplies.edit'), icon: 'zap', onPress: () => router.push('/chats/quick-replies') },
        ]}
      />
      <ListingPickerSheet
        isOpen={openSheet === 'listings'}
        onClose={() => setOpenSheet(null)}
        title={t('chats.chooseListing')}
        listings={listings.filter(({ status }) => status === 'published')}
        emptyMessage={t('chats.noPublishedListings')}
        onSelect={({ id }) => onSend({ type: 'listing', listingId: id })}
      />
    </>
  );
}
