import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { getDefaultAppointmentMs } from '@/domain/agenda/agenda';
import { viewingFormSchema, type Viewing } from '@/domain/agenda/viewing';
import { useSaveViewing } from '@/hooks/useAgenda';
import { useToday } from '@/hooks/useNow';
import { useOfferPushPermission } from '@/hooks/usePushNotifications';
import { useRecords } from '@/hooks/useRecords';
import { translateFieldError } from '@/lib/i18n/errorMessages';
import { goBack } from '@/lib/navigation';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { ClientSummaryRow } from '../client/ClientSummaryRow';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { SelectField } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ViewingListingsCard } from './ViewingListingsCard';
import { ViewingTimeCard } from './ViewingTimeCard';

/** The footer's main button, by the current status. */
const MAIN_ACTIONS = {
  unsaved: { labelKey: 'agenda.viewing.book', nextStatus: 'scheduled' },
  scheduled: { labelKey: 'agenda.viewing.markDone', nextStatus: 'done' },
  done: { labelKey: 'common.save', nextStatus: 'done' },
  cancelled: { labelKey: 'agenda.viewing.bookAgain', nextStatus: 'scheduled' },
} as const;

const STATUS_CHANGE_MESSAGE_KEYS = {
  scheduled: 'agenda.viewing.booked',
  done: 'common.saved',
  cancelled: 'agenda.viewing.cancelled',
} as const;

interface ViewingFormProps {
  viewing: Viewing | undefined;
  /** These preselect the client and a listing of a new viewing. */
  clientId?: string;
  listingId?: string;
}

export function ViewingForm({ viewing, clientId = '', listingId }: ViewingFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const clients = useRecords('clients').data;
  const offerPushPermission = useOfferPushPermission();
  const [baseViewing] = useState(viewing);
  const saveViewing = useSaveViewing(baseViewing);
  const [isPickingClient, setIsPickingClient] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: createResolver(viewingFormSchema),
    defaultValues: baseViewing ?? {
      clientId,
      listingIds: listingId ? [listingId] : [],
      startAt: getDefaultAppointmentMs(today, 1),
      feedback: '',
    },
  });
  const clientField = useController({ control, name: 'clientId' });
  const client = clients.find(({ id }) => id === clientField.field.value);
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);
  const status = baseViewing?.status ?? 'unsaved';
  const mainAction = MAIN_ACTIONS[status];

  function submitForm(nextStatus: Viewing['status']): Promise<void> {
    return handleSubmit(async (values) => {
      if (!client) return setError('clientId', { message: 'required' });
      await saveViewing({ ...values, status: nextStatus }, client);
      allowLeaving();
      goBack();
      showToast(t(nextStatus === status ? 'common.saved' : STATUS_CHANGE_MESSAGE_KEYS[nextStatus]));
      if (nextStatus === 'scheduled') await offerPushPermission();
    })();
  }

  return (
    <Screen
      title={t(baseViewing ? 'agenda.viewing.title' : 'agenda.viewing.book')}
      footer={
        <>
          {status === 'scheduled' && (
            <Button label={t('common.save')} variant="secondary" fill onPress={() => submitForm('scheduled')} />
          )}
          <Button label={t(mainAction.labelKey)} fill onPress={() => submitForm(mainAction.nextStatus)} />
        </>
      }
    >
      <ScrollBody>
        {status === 'cancelled' && <Notice tone="neutral" icon="ban" message={t('agenda.viewing.cancelled')} />}
        {client ? (
          <RowGroup>
            <ClientSummaryRow
              client={client}
              trailing={undefined}
              onPress={() => (baseViewing ? router.push(`/clients/${client.id}`) : setIsPickingClient(true))}
            />
          </RowGroup>
        ) : (
          <Card>
            <SelectField
              label={t('agenda.viewing.client')}
              value={null}
              placeholder={t('common.choose')}
              error={translateFieldError(t, clientField.fieldState.error)}
              onPress={() => setIsPickingClient(true)}
            />
          </Card>
        )}
        <ViewingTimeCard control={control} viewing={baseViewing} />
        <ViewingListingsCard control={control} client={baseViewing ? undefined : client} />
        {baseViewing && (
          <Card>
            <FormTextField
              control={control}
              name="feedback"
              label={t('agenda.viewing.feedback')}
              placeholder={t('agenda.viewing.feedbackPlaceholder')}
              multiline
            />
          </Card>
        )}
        {status === 'scheduled' && (
          <RowGroup>
            <ListRow
              icon="ban"
              title={t('agenda.viewing.cancel')}
              titleColor="error"
              trailing={null}
              onPress={() => submitForm('cancelled')}
            />
          </RowGroup>
        )}
      </ScrollBody>
      <ClientPickerSheet
        isOpen={isPickingClient}
        onClose={() => setIsPickingClient(false)}
        title={t('agenda.viewing.client')}
        clients={clients}
        onSelect={({ id }) => clientField.field.onChange(id)}
      />
    </Screen>
  );
}
