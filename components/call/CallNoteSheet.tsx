import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import type { Call } from '@/domain/calls/call';
import { callNoteSchema, type CallNote } from '@/domain/calls/contracts';
import { useCallRecords, useSaveCallNote } from '@/hooks/useCalls';

import { NextFollowUpField } from '../client/NextFollowUpField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** Holds its form while it is closed, so that a note begun during the call is still there afterwards. */
export function CallNoteSheet({ call, ...sheet }: Omit<SheetProps, 'title'> & { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { client } = useCallRecords(call);
  const saveCallNote = useSaveCallNote(call);
  const plannedAt = client?.nextFollowUpAt ?? 0;
  const { control, handleSubmit, reset } = useForm<CallNote>({
    resolver: createResolver(callNoteSchema),
    // This call is the follow-up that was due, so only a later one stays planned.
    defaultValues: { note: '', nextFollowUpAt: plannedAt > call.startedAt ? plannedAt : null },
  });
  const {
    field: { value: nextFollowUpAt, onChange: setNextFollowUpAt },
  } = useController({ control, name: 'nextFollowUpAt' });
  useDiscardGuard(useFormState({ control }).isDirty);

  async function saveNote(values: CallNote): Promise<void> {
    await saveCallNote(values);
    reset({ ...values, note: '' });
    sheet.onClose();
    showToast(t('common.saved'));
  }

  return (
    <Sheet {...sheet} title={t('calls.noteTitle')}>
      <FormTextField
        control={control}
        name="note"
        label={t('calls.note')}
        placeholder={t('calls.notePlaceholder')}
        hint={client ? undefined : t('calls.ownerNoteHint')}
        multiline
      />
      {client && <NextFollowUpField valueMs={nextFollowUpAt} onChange={setNextFollowUpAt} />}
      <Button label={t('common.save')} onPress={handleSubmit(saveNote)} />
    </Sheet>
  );
}
