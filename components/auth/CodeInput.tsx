import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, normalizeCode } from '@/domain/auth/contracts';

import { useControlStyles } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BareInput } from '../ui/TextField';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  autoFocus?: boolean;
}

/** Six boxes under one transparent input, so that paste and the system's code autofill work. */
export function CodeInput({ code, onChange, autoFocus }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[controlStyles.control, styles.box, index === code.length && controlStyles.focused]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <BareInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(normalizeCode(text).slice(0, CODE_LENGTH))}
        autoFocus={autoFocus}
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
});
