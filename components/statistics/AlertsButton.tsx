import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenAlerts } from '@/hooks/useAlerts';

import { CountBadge } from '../ui/Badge';
import { IconButton } from '../ui/Button';

export function AlertsButton(): ReactNode {
  const { t } = useTranslation();
  const alertCount = useOpenAlerts().data.length;
  return (
    <View>
      <IconButton
        icon="bell"
        variant="plain"
        label={t('statistics.alerts.withCount', { alertCount })}
        onPress={() => router.push('/statistics/alerts')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={alertCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' } });
