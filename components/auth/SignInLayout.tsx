import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/tokens';
import { useLanguage } from '@/lib/i18n';
import { usePreferences } from '@/lib/stores/preferences';
import { createStyles } from '@/lib/theme';

import { TextButton } from '../ui/Button';
import { Gradient } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

export function SignInLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage() === 'zh' ? 'en' : 'zh';

  return (
    <Page hasDarkTop>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Gradient style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
          <Row justify="flex-end">
            <TextButton
              label={t(`common.languages.${otherLanguage}`)}
              color="onFill"
              onPress={() => usePreferences.setState({ language: otherLanguage })}
            />
          </Row>
          <Column gap="xs" align="center">
            <Logo />
            <Text variant="figure" color="onFill">
              {t('common.appName')}
            </Text>
            <Text color="onFill" align="center">
              {t('auth.tagline')}
            </Text>
          </Column>
        </Gradient>
        <Column gap="xl" justify="space-between" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Column gap="lg">{children}</Column>
          <Row gap="xxl" justify="center">
            <TextButton label={t('legal.terms.title')} onPress={() => router.push('/legal/terms')} />
            <TextButton label={t('legal.privacy.title')} onPress={() => router.push('/legal/privacy')} />
          </Row>
        </Column>
      </KeyboardAwareScrollView>
    </Page>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, backgroundColor: colors.surface },
  hero: { gap: spacing.xxl, paddingHorizontal: spacing.xl, paddingBottom: 104 },
  sheet: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
