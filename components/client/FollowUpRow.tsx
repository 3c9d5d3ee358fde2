import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import type { FollowUp } from '@/domain/clients/client';
import { followUpFormSchema } from '@/domain/clients/forms';
import { useAccount } from '@/hooks/useAccount';
import { useAddFollowUp } from '@/hooks/useClients';
import { useIsOwner } from '@/hooks/useScope';
import { formatDayAndTime, formatDuration } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { DraftBadge } from '../sync/DraftBadge';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { useBaseText } from '../ui/useBaseText';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const TILES = {
  call: { icon: 'phone', tone: 'brand' },
  chat: { icon: 'messageCircle', tone: 'info' },
  visit: { icon: 'footprints', tone: 'success' },
  note: { icon: 'stickyNote', tone: 'warning' },
} as const;

/** Holds its form while it is closed, so that closing the sheet keeps the typed text. */
function FollowUpEditorSheet({ followUp, ...sheet }: SheetProps & { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const addFollowUp = useAddFollowUp();
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(followUpFormSchema),
    values: { type: followUp.type, text: followUp.text },
    // A change from another phone must not replace typed text.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control });
  const baseText = useBaseText(followUp.text, isDirty);
  useDiscardGuard(isDirty);

  const submitForm = handleSubmit(async (values) => {
    await writer.updateRecord('followUps', { ...followUp, text: baseText }, { text: values.text });
    reset(values, { keepDirtyValues: false });
    sheet.onClose();
  });

  async function deleteFollowUp(): Promise<void> {
    sheet.onClose();
    await writer.deleteRecord('followUps', followUp);
    showToast(t('clients.followUps.deleted'), { label: t('common.undo'), onPress: () => addFollowUp(followUp) });
  }

  return (
    <Sheet {...sheet}>
      <FormTextField control={control} name="text" label={t('clients.followUps.text')} multiline />
      <Row gap="sm">
        {followUp.durationSec === null && (
          <Button icon="trash2" variant="secondary" label={t('common.delete')} onPress={deleteFollowUp} />
        )}
        <Button label={t('common.save')} fill onPress={submitForm} />
      </Row>
    </Sheet>
  );
}

export function FollowUpRow({ followUp, nowMs }: { followUp: FollowUp; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(followUp);
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  const { type, text, durationSec } = followUp;
  const heading = joinFacts([
    t(`clients.followUps.types.${type}`),
    durationSec !== null && formatDuration(durationSec, language),
  ]);
  const time = formatDayAndTime(followUp.at, nowMs, language);
  const sheet = {
    isOpen: sheetState === 'open',
    onClose: () => setSheetState('closed'),
    title: joinFacts([heading, time]),
  };

  return (
    <>
      <ListRow
        leading={<IconTile {...TILES[type]} />}
        title={type === 'note' ? text : heading}
        subtitle={type === 'note' ? time : joinFacts([time, text])}
        trailing={<DraftBadge collection="followUps" recordId={followUp.id} />}
        onPress={isOwner || text ? () => setSheetState('open') : undefined}
      />
      {sheetState !== 'unmounted' &&
        (isOwner ? (
          <FollowUpEditorSheet {...sheet} followUp={followUp} />
        ) : (
          <Sheet {...sheet}>
            <Text selectable>{text}</Text>
          </Sheet>
        ))}
    </>
  );
}
