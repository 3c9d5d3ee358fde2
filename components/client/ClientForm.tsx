import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { EMPTY_CLIENT_CONTENT, type Client } from '@/domain/clients/client';
import {
  buildClientFormSchema,
  toClientFormValues,
  type ClientFormOutput,
  type ClientFormValues,
} from '@/domain/clients/forms';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useCheckPhone, useSaveClient } from '@/hooks/useClients';
import { useRecords } from '@/hooks/useRecords';
import { useLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Screen, ScrollBody } from '../ui/Screen';
import { useConfirm } from '../ui/SheetProvider';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ClientNeedsFields } from './ClientNeedsFields';
import { ClientPhoneField } from './ClientPhoneField';

export function ClientForm({ client }: { client: Client | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirmAction = useConfirm();
  const checkPhone = useCheckPhone();
  const clients = useRecords('clients').data;
  // Comparing with the version that the form opened with leaves concurrent changes to other fields intact.
  const [baseClient] = useState(client);
  const saveClient = useSaveClient(baseClient);
  const [isPhoneRemoved, setIsPhoneRemoved] = useState(false);
  const { control, handleSubmit, setError } = useForm<ClientFormValues, unknown, ClientFormOutput>({
    resolver: (values, context, options) =>
      createResolver(buildClientFormSchema(getInputPriceUnit(values.kind, language)))(values, context, options),
    mode: 'onTouched',
    defaultValues: toClientFormValues(baseClient ?? EMPTY_CLIENT_CONTENT, language),
  });
  const { isDirty } = useFormState({ control });
  const allowLeaving = useDiscardGuard(isDirty || isPhoneRemoved);

  async function offerExistingClient({ id, name }: Client): Promise<void> {
    const shouldOpen = await confirmAction({
      title: t('clients.duplicateTitle'),
      message: t('clients.duplicateMessage', { name }),
      confirmLabel: t('clients.openClient'),
      cancelLabel: t('common.keepEditing'),
    });
    if (!shouldOpen) return;
    allowLeaving();
    router.replace(`/clients/${id}`);
  }

  async function validatePhone(phone: string): Promise<boolean> {
    const { isInvalid, clientId } = await checkPhone(phone);
    const isDuplicate = clientId !== null && clientId !== baseClient?.id;
    if (!isInvalid && !isDuplicate) return true;

    setError('phone', { message: isInvalid ? 'invalidPhone' : 'duplicatePhone' }, { shouldFocus: isInvalid });
    const existingClient = clients.find(({ id }) => id === clientId);
    if (existingClient) void offerExistingClient(existingClient);
    return false;
  }

  const submitForm = handleSubmit(async ({ phone, ...content }) => {
    if (!(await validatePhone(phone))) return;
    const clientId = await saveClient(content, phone || isPhoneRemoved ? phone : null);
    allowLeaving();
    if (baseClient) goBack();
    else router.replace(`/clients/${clientId}`);
  });

  return (
    <Screen
      title={t(baseClient ? 'clients.editTitle' : 'clients.newTitle')}
      footer={<Button label={t('common.save')} fill onPress={submitForm} />}
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('clients.fields.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <ClientPhoneField
            control={control}
            client={baseClient}
            isRemoved={isPhoneRemoved}
            onRemovedChange={setIsPhoneRemoved}
          />
        </Card>
        <ClientNeedsFields control={control} />
        <Card>
          <FormTextField
            control={control}
            name="notes"
            label={t('clients.fields.notes')}
            placeholder={t('clients.notesPlaceholder')}
            multiline
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
