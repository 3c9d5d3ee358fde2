import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadows, sizes, spacing } from '@/constants/tokens';
import { i18n } from '@/lib/i18n';
import { translateError } from '@/lib/i18n/errorMessages';
import { createStyles } from '@/lib/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears a tab bar or a footer. */
const BOTTOM_OFFSET = 84;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

/** Confirms what happened. Pass `action` to offer Undo. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  const message = translateError(i18n.t, error);
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({
  type,
  text1,
  props: { action },
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles();
  if (!text1) return null;

  function runToastAction(): void {
    Toast.hide();
    Promise.resolve(action?.onPress()).catch(showErrorToast);
  }

  return (
    <Row gap="sm" style={styles.toast} aria-hidden={!isVisible}>
      <Icon name={type === 'error' ? 'circleAlert' : 'circleCheck'} size={18} color="surface" />
      <Text color="surface">{text1}</Text>
      {action && (
        <Touchable label={action.label} onPress={runToastAction} hitSlop={spacing.md} style={styles.action}>
          <Text variant="bodyStrong" color="brandMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function renderToast(parameters: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  return <ToastMessage {...parameters} />;
}

/** Ends above the keyboard, because the library's `avoidKeyboard` does nothing on Android. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View style={[styles.host, { bottom: Math.max(insets.bottom, keyboardHeight) }]}>
      <Toast
        config={{ success: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'box-none', overflow: 'hidden' },
  toast: {
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  action: { marginLeft: spacing.sm },
}));
