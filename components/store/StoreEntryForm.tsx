import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { joinStoreContract, openStoreContract } from '@/domain/stores/contracts';
import { ENTRY_MODES, entryFormSchema, type EntryForm } from '@/domain/stores/entryForm';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { playSuccessHaptic } from '@/lib/haptics';

import { Button } from '../ui/Button';
import { Card, GradientCard } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { RequestError } from '../ui/RequestError';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

/** The Store screen of an agent without a store. */
export function StoreEntryForm(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joinRequest = useCallable(joinStoreContract);
  const createRequest = useCallable(openStoreContract);
  const { control, handleSubmit } = useForm<EntryForm>({
    resolver: createResolver(entryFormSchema),
    defaultValues: { mode: 'join', invitationCode: '', storeName: '' },
  });
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const isJoining = mode === 'join';
  const request = isJoining ? joinRequest : createRequest;
  const fieldName = isJoining ? 'invitationCode' : 'storeName';
  const submitForm = handleSubmit((values) => request.mutate(values, { onSuccess: playSuccessHaptic }));

  return (
    <Screen
      title={t('store.title')}
      footer={
        <Button
          fill
          label={t(`store.entry.submit.${mode}`)}
          disabled={!isOnline}
          isLoading={request.isPending || request.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <GradientCard>
          <Icon name="store" size={28} color="onFill" />
          <Text variant="price" color="onFill" role="heading">
            {t('store.entry.title')}
          </Text>
          <Text color="onFill">{t('store.entry.message')}</Text>
        </GradientCard>
        <Card>
          <SegmentedControl
            options={ENTRY_MODES.map((value) => ({ value, label: t(`auth.storeChoices.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <FormTextField
            key={fieldName}
            control={control}
            name={fieldName}
            label={t(`auth.${fieldName}`)}
            hint={t(`auth.storeHints.${mode}`)}
            autoCapitalize={isJoining ? 'characters' : 'words'}
            autoCorrect={!isJoining}
            enterKeyHint="done"
          />
          <RequestError error={request.error} onRetry={submitForm} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
