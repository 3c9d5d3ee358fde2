import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { CODE_LENGTH } from '@/domain/auth/contracts';
import { maskPhone } from '@/domain/phone';
import { useVerifyCode, type CodeRequest } from '@/hooks/useSignIn';

import { Button, TextButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { RequestError } from '../ui/RequestError';
import { Text } from '../ui/Text';
import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';

export function CodeStep({ codeRequest, resendAtMs }: { codeRequest: CodeRequest; resendAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const { phone, changePhone } = codeRequest;
  const verification = useVerifyCode(phone);
  const [code, setCode] = useState('');

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        changePhone();
        return true;
      });
      return () => subscription.remove();
    }, [changePhone]),
  );

  function submitCode(submittedCode: string): void {
    verification.mutate(submittedCode, { onError: (error) => error.code === 'wrongCode' && setCode('') });
  }

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH && typedCode !== code) submitCode(typedCode);
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    codeRequest.sendCode(phone);
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('auth.codeTitle')}
        </Text>
        <Row gap="sm" wrap>
          <Text color="secondary">{t('auth.sentTo', { phone: maskPhone(phone) })}</Text>
          <TextButton label={t('auth.changePhone')} onPress={changePhone} />
        </Row>
      </Column>
      <CodeInput autoFocus code={code} onChange={changeCode} />
      <RequestError error={verification.error} onRetry={() => submitCode(code)} />
      <RequestError error={codeRequest.error} onRetry={resendCode} />
      <Button
        label={t('auth.signIn')}
        isLoading={verification.isPending || verification.isSuccess}
        onPress={() => submitCode(code)}
      />
      <ResendCode resendAtMs={resendAtMs} onResend={resendCode} />
    </>
  );
}
