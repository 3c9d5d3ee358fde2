import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { tourContentSchema, type TourContent, type VrTour } from '@/domain/studio/vrTour';
import { useTourActions } from '@/hooks/useTours';
import { playSuccessHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';

import { Button, IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { DoorEditor } from './DoorEditor';
import { RoomList } from './RoomList';

const TABS = ['rooms', 'doors'] as const;

interface TourEditorProps {
  title: string;
  listingId: string;
  savedTour: VrTour | undefined;
}

export function TourEditor({ title, listingId, savedTour }: TourEditorProps): ReactNode {
  const { t } = useTranslation();
  const { saveTour, deleteTour } = useTourActions();
  const confirmAction = useConfirm();
  const [tab, setTab] = useState<(typeof TABS)[number]>('rooms');
  const { control, getValues, handleSubmit } = useForm<TourContent>({
    resolver: createResolver(tourContentSchema),
    defaultValues: { rooms: savedTour?.rooms ?? [], hotspots: savedTour?.hotspots ?? [] },
    mode: 'onTouched',
  });
  const roomArray = useFieldArray({ control, name: 'rooms', keyName: 'fieldKey' });
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);
  const hasRooms = roomArray.fields.length > 0;

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  async function submitTour(content: TourContent): Promise<void> {
    await saveTour(listingId, content, savedTour);
    playSuccessHaptic();
    showToast(t('studio.tour.saved'));
    closeEditor();
  }

  async function confirmDeletion(tour: VrTour): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('studio.tour.deleteTitle'),
      message: t('studio.tour.deleteMessage', { points: MAX_QUALITY_POINTS.vr }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTour(tour);
    closeEditor();
  }

  const tabOptions = TABS.map((value) => ({ value, label: t(`studio.tour.${value}`) }));
  return (
    <Screen
      title={title}
      actions={
        savedTour && (
          <IconButton
            icon="trash2"
            variant="plain"
            label={t('studio.tour.delete')}
            onPress={() => confirmDeletion(savedTour)}
          />
        )
      }
      toolbar={hasRooms && <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
      footer={
        hasRooms && (
          <Button fill label={t('studio.tour.save')} onPress={handleSubmit(submitTour, () => setTab('rooms'))} />
        )
      }
    >
      {tab === 'doors' ? (
        <DoorEditor control={control} />
      ) : (
        <RoomList
          control={control}
          roomArray={roomArray}
          getRoom={(index) => getValues(`rooms.${index}`)}
          savedTour={savedTour}
        />
      )}
    </Screen>
  );
}
