import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LIVE_LISTING_COUNT, type LiveForm } from '@/domain/studio/liveSession';
import { HOUR_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { AppointmentTimeFields } from '../agenda/AppointmentTimeFields';
import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { toggleValue } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LiveListingRow } from './LiveListingRow';

const START_MODES = ['now', 'later'] as const;

export function LiveScheduleField({ control }: { control: Control<LiveForm> }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { field, fieldState } = useController({ control, name: 'scheduledAt' });
  const { value: scheduledAt, onChange } = field;
  // A full hour that is at least 30 minutes away.
  const suggestedMs = Math.round(nowMs / HOUR_MS + 1) * HOUR_MS;

  return (
    <>
      <SegmentedControl
        options={START_MODES.map((value) => ({ value, label: t(`live.${value}`) }))}
        value={scheduledAt === null ? 'now' : 'later'}
        onChange={(mode) => onChange(mode === 'now' ? null : (scheduledAt ?? suggestedMs))}
      />
      {scheduledAt !== null && <AppointmentTimeFields valueMs={scheduledAt} minimumMs={nowMs} onChange={onChange} />}
      <FieldError message={translateFieldError(t, fieldState.error)} />
    </>
  );
}

export function LiveListingsCard({ control }: { control: Control<LiveForm> }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'listingIds' });
  const { value: listingIds, onChange } = field;
  const candidates = useRecords('listings').data.filter(
    ({ id, status }) => status === 'published' && !listingIds.includes(id),
  );

  return (
    <Card hasError={fieldState.invalid}>
      <Column>
        <SectionHeader title={t('live.listings')} note={`${listingIds.length} / ${MAX_LIVE_LISTING_COUNT}`} />
        {listingIds.map((listingId) => (
          <LiveListingRow
            key={listingId}
            listingId={listingId}
            control={
              <IconButton
                icon="x"
                size={32}
                label={t('common.remove')}
                onPress={() => onChange(toggleValue(listingIds, listingId))}
              />
            }
          />
        ))}
      </Column>
      <Button
        icon="plus"
        size="small"
        variant="tinted"
        label={t('live.addListing')}
        disabled={listingIds.length >= MAX_LIVE_LISTING_COUNT}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={translateFieldError(t, fieldState.error)} />
      <ListingPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('studio.chooseListing')}
        listings={candidates}
        emptyMessage={t('live.noListing')}
        onSelect={({ id }) => onChange([...listingIds, id])}
      />
    </Card>
  );
}
