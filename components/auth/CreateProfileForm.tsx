import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { createAgentContract } from '@/domain/agents/contracts';
import { profileFormSchema, STORE_CHOICES } from '@/domain/agents/profileForm';
import { SHANGHAI } from '@/domain/regions';
import { useCallable } from '@/hooks/useCallable';
import { useSignOut } from '@/hooks/useSignOut';
import { useLanguage } from '@/lib/i18n';

import { ServiceAreaFields } from '../region/ServiceAreaFields';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Column } from '../ui/Layout';
import { RequestError } from '../ui/RequestError';
import { Screen, ScrollBody } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export function CreateProfileForm(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const signOut = useSignOut();
  const creation = useCallable(createAgentContract);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: { name: '', city: SHANGHAI, districts: [], storeChoice: 'alone', invitationCode: '', storeName: '' },
  });
  const city = useController({ control, name: 'city' });
  const districts = useController({ control, name: 'districts' });
  const storeChoice = useController({ control, name: 'storeChoice' }).field;
  const submitForm = handleSubmit((values) => creation.mutate({ ...values, language }));

  return (
    <Screen
      title={t('auth.profileTitle')}
      isTab
      actions={<TextButton label={t('common.signOut')} onPress={signOut} />}
      footer={
        <Column gap="sm" fill>
          <RequestError error={creation.error} onRetry={submitForm} />
          <Button label={t('auth.start')} isLoading={creation.isPending || creation.isSuccess} onPress={submitForm} />
        </Column>
      }
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('auth.name')}
            hint={t('auth.nameHint')}
            autoComplete="name"
          />
          <ServiceAreaFields city={city} districts={districts} />
        </Card>
        <Card>
          <SectionHeader title={t('auth.store')} />
          <SegmentedControl
            options={STORE_CHOICES.map((value) => ({ value, label: t(`auth.storeChoices.${value}`) }))}
            value={storeChoice.value}
            onChange={storeChoice.onChange}
          />
          {storeChoice.value === 'join' && (
            <FormTextField
              control={control}
              name="invitationCode"
              label={t('auth.invitationCode')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          {storeChoice.value === 'create' && (
            <FormTextField control={control} name="storeName" label={t('auth.storeName')} />
          )}
          <Text variant="secondary" color="tertiary">
            {t(`auth.storeHints.${storeChoice.value}`)}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
