import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { FOLLOW_UP_TYPES, type Client } from '@/domain/clients/client';
import { followUpFormSchema } from '@/domain/clients/forms';
import { useAccount } from '@/hooks/useAccount';
import { useAddFollowUp } from '@/hooks/useClients';
import { useNow } from '@/hooks/useNow';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { NextFollowUpField } from './NextFollowUpField';

/** The form state lives outside the sheet, so that closing the sheet keeps the typed text. */
export function AddFollowUpButton({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const nowMs = useNow();
  const addFollowUp = useAddFollowUp();
  const [isOpen, setIsOpen] = useState(false);
  const [nextFollowUpAt, setNextFollowUpAt] = useState<number | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(followUpFormSchema),
    defaultValues: { type: 'note' as const, text: '' },
  });
  const type = useController({ control, name: 'type' }).field;
  useDiscardGuard(useWatch({ control, name: 'text' }) !== '');

  function openSheet(): void {
    // This entry settles a follow-up that is due. A later one stays planned.
    const isPlannedLater = (client.nextFollowUpAt ?? 0) > nowMs;
    setNextFollowUpAt(isPlannedLater ? client.nextFollowUpAt : null);
    setIsOpen(true);
  }

  const submitForm = handleSubmit(async (values) => {
    await writer.updateRecord('clients', client, { nextFollowUpAt });
    await addFollowUp({ ...values, clientId: client.id });
    setIsOpen(false);
    reset();
    showToast(t('common.saved'));
  });

  return (
    <>
      <Button label={t('clients.followUps.add')} fill onPress={openSheet} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('clients.followUps.add')}>
        <SegmentedControl
          options={FOLLOW_UP_TYPES.map((value) => ({ value, label: t(`clients.followUps.types.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('clients.followUps.text')}
          placeholder={t('clients.followUps.placeholder')}
          multiline
        />
        <NextFollowUpField valueMs={nextFollowUpAt} onChange={setNextFollowUpAt} />
        <Button label={t('common.save')} onPress={submitForm} />
      </Sheet>
    </>
  );
}
