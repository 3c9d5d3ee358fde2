import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { ProfilePhotoField } from '@/components/account/ProfilePhotoField';
import { ServiceAreaFields } from '@/components/region/ServiceAreaFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { cardFormSchema } from '@/domain/agents/card';
import { useAccount } from '@/hooks/useAccount';
import { useProfile } from '@/hooks/useProfile';
import { goBack } from '@/lib/navigation';

export default function EditCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const [baseProfile] = useState(useProfile());
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(cardFormSchema),
    mode: 'onTouched',
    defaultValues: baseProfile,
  });
  const photo = useController({ control, name: 'photoUrl' }).field;
  const city = useController({ control, name: 'city' });
  const districts = useController({ control, name: 'districts' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveCard = handleSubmit(async (values) => {
    await writer.updateRecord('agents', baseProfile, values);
    showToast(t('common.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen title={t('account.editProfile')} footer={<Button fill label={t('common.save')} onPress={saveCard} />}>
      <ScrollBody>
        <Card>
          <ProfilePhotoField name={baseProfile.name} photoUrl={photo.value} onChange={photo.onChange} />
          <FormTextField control={control} name="name" label={t('auth.name')} autoComplete="name" />
          <FormTextField
            control={control}
            name="licenseNumber"
            label={t('account.card.licenseNumber')}
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="introduction"
            label={t('account.card.introduction')}
            hint={t('account.card.introductionHint')}
            multiline
          />
        </Card>
        <Card>
          <ServiceAreaFields city={city} districts={districts} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
