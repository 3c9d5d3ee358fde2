import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { ConnectionBanner } from './ConnectionBanner';
import { Header, type HeaderProps } from './Header';
import type { Action } from './useAction';
import { useRefreshControl } from './useRefreshControl';

const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

/** The part of the bottom inset that neither a tab bar nor a footer covers. */
const BottomInsetContext = createContext(0);

interface ScreenProps extends HeaderProps {
  /** Buttons in a row, fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollBody` or a `ResourceList`. */
  children: ReactNode;
}

export function Screen({ footer, children, ...header }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <Header {...header} />
      <ConnectionBanner />
      <BottomInsetContext value={header.isTab || footer ? 0 : insets.bottom}>{children}</BottomInsetContext>
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </Page>
  );
}

/** The background of a screen. Use it directly for a screen with its own header, such as a hero or a camera. */
export function Page({ hasDarkTop, children }: { hasDarkTop?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.page}>
      {hasDarkTop && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomPadding - spacing.md }}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

export function useBodyPadding(): { paddingHorizontal: number; paddingTop: number; paddingBottom: number } {
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg + use(BottomInsetContext) };
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: Action;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Cards with the page margins. It scrolls a focused field clear of the keyboard and the footer. */
export function ScrollBody({ children, onRefresh, ref }: ScrollBodyProps): ReactNode {
  const styles = useStyles();
  const padding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOOTER_HEIGHT + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, padding]}
      refreshControl={refreshControl}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: spacing.md },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
