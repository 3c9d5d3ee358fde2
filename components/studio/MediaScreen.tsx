import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';

interface MediaScreenProps {
  /** Controls in a row under the status bar. */
  topBar: ReactNode;
  /** Controls in a column above the home bar. */
  bottomBar?: ReactNode;
  /** A camera, a player or a panorama that fills the screen. */
  children: ReactNode;
}

/** A black screen whose controls lie over the picture. */
export function MediaScreen({ topBar, bottomBar, children }: MediaScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Page hasDarkTop>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>{children}</View>
      <LinearGradient
        colors={[colors.scrim, 'transparent']}
        style={[styles.bar, styles.topBar, { paddingTop: insets.top }]}
      >
        <Row gap="sm" style={styles.topControls}>
          {topBar}
        </Row>
      </LinearGradient>
      {Boolean(bottomBar) && (
        <LinearGradient
          colors={['transparent', colors.scrim]}
          style={[styles.bar, styles.bottomBar, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {bottomBar}
        </LinearGradient>
      )}
    </Page>
  );
}

/** The back button and a title that takes the free width of the top bar. */
export function MediaTitle({ title }: { title: string }): ReactNode {
  return (
    <>
      <BackButton variant="scrim" />
      <Column fill>
        <Text variant="section" color="onFill" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </Column>
    </>
  );
}

export function MediaSpinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.overlay}>
      <ActivityIndicator size="large" color={colors.onFill} />
    </View>
  );
}

export function MediaLoadingScreen(): ReactNode {
  return (
    <MediaScreen topBar={<BackButton variant="scrim" />}>
      <MediaSpinner />
    </MediaScreen>
  );
}

export function MediaError({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.backdrop }]}>
      <Icon name="circleAlert" size={44} color="onFillMuted" strokeWidth={1.75} />
      <Text variant="section" color="onFill" align="center" role="alert">
        {message}
      </Text>
      <Button label={t('common.retry')} icon="refreshCw" variant="glass" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  topBar: { top: 0, paddingBottom: 2 * spacing.xxl },
  topControls: { minHeight: sizes.button, pointerEvents: 'box-none' },
  bottomBar: { bottom: 0, gap: spacing.md, paddingTop: spacing.xxl },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
});
