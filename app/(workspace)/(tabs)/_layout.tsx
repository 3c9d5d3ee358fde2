import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useCallsToReturn } from '@/hooks/useCalls';
import { useUnreadChatCount } from '@/hooks/useChats';
import { useNewLeads } from '@/hooks/useLeads';
import { createStyles, useTheme } from '@/lib/theme';

const TAB_BAR_HEIGHT = 56;

export default function WorkspaceTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const newLeadCount = useNewLeads().data.length;
  const unansweredCount = useUnreadChatCount().data + useCallsToReturn().length;
  const tabs = [
    { name: 'index', title: t('common.tabs.home'), icon: 'house', count: 0 },
    { name: 'listings', title: t('common.tabs.listings'), icon: 'building2', count: 0 },
    { name: 'clients', title: t('common.tabs.clients'), icon: 'users', count: newLeadCount },
    { name: 'chats', title: t('common.tabs.chats'), icon: 'messageCircle', count: unansweredCount },
    { name: 'me', title: t('common.tabs.me'), icon: 'user', count: 0 },
  ] as const;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.tertiary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1 },
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map(({ name, title, icon, count }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: count > 0 ? formatCount(count) : undefined,
            tabBarAccessibilityLabel: count > 0 ? t('common.tabs.withNewItems', { title, itemCount: count }) : title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={focused ? 'brand' : 'tertiary'} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles((colors) => ({
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
  badge: { fontSize: 11, fontWeight: '600', color: colors.onFill, backgroundColor: colors.alertFill },
}));
