import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { lostReasonFormSchema } from '@/domain/clients/forms';

import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { useUndoableClientUpdate } from './useUndoableClientUpdate';

const COMMON_REASONS = ['boughtElsewhere', 'budget', 'postponed', 'notEligible', 'noResponse'] as const;

export function LostReasonSheet({ client, ...sheet }: { client: Client } & Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const updateClient = useUndoableClientUpdate(client);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(lostReasonFormSchema),
    defaultValues: { lostReason: '' },
  });
  const typedReason = useWatch({ control, name: 'lostReason' });
  const reasons = COMMON_REASONS.map((reason): string => t(`clients.lostReasons.${reason}`));

  const submitForm = handleSubmit(async ({ lostReason }) => {
    await updateClient({ stage: 'lost', lostReason, nextFollowUpAt: null }, t('clients.markedLost'));
    sheet.onClose();
  });

  return (
    <Sheet {...sheet} title={t('clients.markLost')}>
      <ChipGroup
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        selectedValues={[typedReason]}
        onPress={(reason) => setValue('lostReason', reason, { shouldValidate: true })}
      />
      <FormTextField control={control} name="lostReason" label={t('clients.fields.lostReason')} />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
