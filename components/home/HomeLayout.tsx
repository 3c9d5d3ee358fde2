import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/tokens';
import { useRefreshHome } from '@/hooks/useHome';

import { Gradient } from '../ui/Card';
import { ConnectionBanner } from '../ui/ConnectionBanner';
import { Column } from '../ui/Layout';
import { Page } from '../ui/Screen';
import { useRefreshControl } from '../ui/useRefreshControl';
import { HERO_OVERLAP, HomeHero } from './HomeHero';

export function HomeLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useRefreshHome(), insets.top);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Page hasDarkTop>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(Math.abs(nativeEvent.contentOffset.y) > radius.small)}
      >
        <HomeHero />
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <ConnectionBanner />
      {/* Keeps the light status bar readable once the hero has moved away. */}
      <View style={styles.statusBar}>{isScrolled && <Gradient style={{ height: insets.top }} />}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -HERO_OVERLAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  statusBar: { position: 'absolute', top: 0, width: '100%' },
});
