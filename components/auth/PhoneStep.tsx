import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { spacing } from '@/constants/tokens';
import { mobilePhoneSchema } from '@/domain/auth/contracts';
import type { CodeRequest } from '@/hooks/useSignIn';
import * as z from '@/vendor/zod';

import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { FieldError } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Layout';
import { RequestError } from '../ui/RequestError';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const formSchema = z.object({ phone: mobilePhoneSchema, hasConsented: z.boolean().check(z.refine(Boolean)) });

export function PhoneStep({ codeRequest }: { codeRequest: CodeRequest }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(formSchema),
    defaultValues: { phone: codeRequest.phone, hasConsented: codeRequest.phone !== '' },
  });
  const consent = useController({ control, name: 'hasConsented' });
  const submitForm = handleSubmit(({ phone }) => codeRequest.sendCode(phone));

  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('auth.phoneTitle')}
        </Text>
        <Text color="secondary">{t('auth.phoneMessage')}</Text>
      </Column>
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.phone')}
        prefix="+86"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submitForm()}
      />
      <Touchable
        role="checkbox"
        label={t('auth.consent')}
        aria-checked={consent.field.value}
        hitSlop={spacing.md}
        onPress={() => consent.field.onChange(!consent.field.value)}
      >
        <Row gap="sm">
          <CheckMark isChecked={consent.field.value} />
          <Text variant="secondary" color="secondary">
            {t('auth.consent')}
          </Text>
        </Row>
      </Touchable>
      {consent.fieldState.invalid && <FieldError message={t('auth.consentRequired')} />}
      <RequestError error={codeRequest.error} onRetry={submitForm} />
      <Button label={t('auth.getCode')} isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
}
