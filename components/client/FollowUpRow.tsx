import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';

const TILES = {
  call: { icon: 'phone', tone: 'brand' },
  chat: { icon: 'messageCircle', tone: 'info' },
  visit: { icon: 'footprints', tone: 'success' },
  note: { icon: 'stickyNote', tone: 'warning' },
} as const;

function FollowUpEditor({ followUp, onClose }: { followUp: FollowUp; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const addFollowUp = useAddFollowUp();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: { type: followUp.type, text: followUp.text },
  });
  const submitForm = handleSubmit(({ text }) => writer.updateRecord('followUps', followUp, { text }).then(onClose));

  async function deleteFollowUp(): Promise<void> {
    onClose();
    await writer.deleteRecord('followUps', followUp);
    showToast(t('clients.followUps.deleted'), { label: t('common.undo'), onPress: () => addFollowUp(followUp) });
  }

  return (
    <>
      <FormTextField control={control} name="text" label={t('clients.followUps.text')} multiline />
      <Row gap="sm">
        {followUp.durationSec === null && (
          <Button icon="trash2" variant="secondary" label={t('common.delete')} onPress={deleteFollowUp} />
        )}
        <Button label={t('common.save')} fill onPress={submitForm} />
      </Row>
    </>
  );
}

export function FollowUpRow({ followUp, nowMs }: { followUp: FollowUp; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(followUp);
  const [isOpen, setIsOpen] = useState(false);
  const { type, text, durationSec } = followUp;
  const heading = joinFacts([
    t(`clients.followUps.types.${type}`),
    durationSec !== null && formatDuration(durationSec, language),
  ]);
  const time = formatDayAndTime(followUp.at, nowMs, language);

  return (
    <>
      <ListRow
        leading={<IconTile {...TILES[type]} />}
        title={type === 'note' ? text : joinFacts([heading, time])}
        subtitle={type === 'note' ? time : text}
        trailing={<DraftBadge collection="followUps" recordId={followUp.id} />}
        onPress={isOwner || text ? () => setIsOpen(true) : undefined}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={joinFacts([heading, time])}>
        {isOwner ? (
          <FollowUpEditor followUp={followUp} onClose={() => setIsOpen(false)} />
        ) : (
          <Text selectable>{text}</Text>
        )}
      </Sheet>
    </>
  );
}
