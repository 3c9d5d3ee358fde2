import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';

import { Row } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { name: 'publish', icon: 'plus', tone: 'brand', href: '/listings/edit' },
  { name: 'promotions', icon: 'megaphone', tone: 'accent', href: '/promotions' },
  { name: 'studio', icon: 'clapperboard', tone: 'info', href: '/studio' },
  { name: 'deals', icon: 'handshake', tone: 'success', href: '/deals' },
  { name: 'statistics', icon: 'chartLine', tone: 'info', href: '/statistics' },
  { name: 'agenda', icon: 'calendarDays', tone: 'success', href: '/agenda' },
  { name: 'calculator', icon: 'calculator', tone: 'warning', href: '/calculator' },
  { name: 'card', icon: 'idCard', tone: 'brand', href: '/profile/card' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {SHORTCUTS.map(({ name, icon, tone, href }) => (
        <Touchable
          key={name}
          label={t(`home.shortcuts.${name}`)}
          onPress={() => router.push(href)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tone={tone} size={sizes.button} />
          <Text variant="secondary" color="secondary" align="center" fit="line">
            {t(`home.shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  shortcut: { width: '25%', alignItems: 'center', gap: 6 },
});
