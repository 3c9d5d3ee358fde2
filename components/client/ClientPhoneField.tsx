import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import type { ClientFormOutput, ClientFormValues } from '@/domain/clients/forms';
import { isPlausiblePhone, maskPhone, normalizePhone } from '@/domain/phone';
import { useRecords } from '@/hooks/useRecords';

import { TextButton } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

interface ClientPhoneFieldProps {
  control: Control<ClientFormValues, unknown, ClientFormOutput>;
  client: Client | undefined;
  isRemoved: boolean;
  onRemovedChange: (isRemoved: boolean) => void;
}

export function ClientPhoneField({ control, client, isRemoved, onRemovedChange }: ClientPhoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const clients = useRecords('clients').data;
  const typedPhone = normalizePhone(useWatch({ control, name: 'phone' }));
  const typedPhoneMasked = maskPhone(typedPhone);
  const storedPhone = client?.phoneMasked ?? null;
  const keptPhone = isRemoved ? null : storedPhone;
  // The phone holds only masked numbers, so this is a warning. The server compares whole numbers.
  const similarClient =
    isPlausiblePhone(typedPhone) &&
    clients.find(({ id, phoneMasked }) => phoneMasked === typedPhoneMasked && id !== client?.id);

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t('clients.fields.phoneMasked')}
        placeholder={keptPhone ?? undefined}
        hint={t(keptPhone ? 'clients.phoneKeptHint' : 'clients.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
      {similarClient && (
        <Notice
          tone="warning"
          icon="userCheck"
          message={t('clients.similarPhone', { name: similarClient.name, phone: typedPhoneMasked })}
          action={{ label: t('clients.open'), onPress: () => router.push(`/clients/${similarClient.id}`) }}
        />
      )}
      {storedPhone !== null && typedPhone === '' && (
        <Row>
          <TextButton
            label={isRemoved ? t('clients.keepPhone', { phone: storedPhone }) : t('clients.removePhone')}
            onPress={() => onRemovedChange(!isRemoved)}
          />
        </Row>
      )}
    </>
  );
}
