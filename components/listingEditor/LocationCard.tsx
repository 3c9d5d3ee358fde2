import { openSettings } from 'expo-linking';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getInitialPin } from '@/domain/listings/location';
import { useRecords } from '@/hooks/useRecords';
import { readDeviceLocation, type LocationFailure } from '@/lib/services/deviceLocation';
import type { Coordinates } from '@/lib/services/types';

import { ListingMap } from '../listing/ListingMap';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { SectionProps } from './fields';

function PinPicker({ form, onConfirm }: SectionProps & { onConfirm: (pin: Coordinates) => void }): ReactNode {
  const { t } = useTranslation();
  const listings = useRecords('listings').data;
  const [pin, setPin] = useState(() => getInitialPin(form.getValues(), listings));
  return (
    <>
      <Text variant="secondary" color="tertiary">
        {t('listingEditor.location.dragHint')}
      </Text>
      <ListingMap pin={pin} onPinChange={setPin} />
      <Button label={t('listingEditor.location.confirm')} onPress={() => onConfirm(pin)} />
    </>
  );
}

export function LocationCard({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { value: location, onChange } = useController({ control: form.control, name: 'location' }).field;
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setLocation(pin: Coordinates | null): void {
    setFailure(null);
    onChange(pin);
  }

  async function locateDevice(): Promise<void> {
    const result = await readDeviceLocation();
    // A slow fix must not replace a pin that the agent set while waiting.
    if (!isEqual(form.getValues('location'), location)) return;
    if (typeof result === 'string') setFailure(result);
    else setLocation(result);
  }

  function confirmPin({ latitude, longitude }: Coordinates): void {
    setIsPickerOpen(false);
    setLocation({ latitude, longitude });
  }

  return (
    <Card>
      <SectionHeader
        title={t('property.fields.location')}
        note={location ? undefined : t('listingEditor.optional')}
        action={location ? { label: t('listingEditor.location.remove'), onPress: () => setLocation(null) } : undefined}
      />
      {location && <ListingMap pin={location} />}
      {failure && (
        <Notice
          tone="warning"
          icon="mapPin"
          message={t(`listingEditor.location.${failure}`)}
          action={failure === 'denied' ? { label: t('common.openSettings'), onPress: openSettings } : undefined}
        />
      )}
      <Row gap="sm" wrap>
        <Button
          fill
          size="small"
          variant="tinted"
          icon="locateFixed"
          label={t('listingEditor.location.current')}
          onPress={locateDevice}
        />
        <Button
          fill
          size="small"
          variant="secondary"
          icon="mapPin"
          label={t('listingEditor.location.pick')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('listingEditor.location.pick')}
        isContentDraggable={false}
      >
        <PinPicker form={form} onConfirm={confirmPin} />
      </Sheet>
    </Card>
  );
}
