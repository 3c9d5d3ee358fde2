import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shadows, spacing } from '@/constants/tokens';
import { useTodayFigures } from '@/hooks/useHome';
import { formatFen, formatFenShort } from '@/lib/format/money';

import { openTopUp } from '../promotion/routes';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Divider, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const { newLeadCount, unreadChatCount, spendFen, balanceFen } = useTodayFigures();
  const balance = balanceFen === null ? '–' : formatFen(balanceFen);

  return (
    <Card style={{ boxShadow: shadows.raised }}>
      <StatRow
        stats={[
          {
            label: t('home.newLeads'),
            value: newLeadCount?.toString() ?? null,
            onPress: () => router.navigate('/clients?tab=leads'),
          },
          {
            label: t('home.unreadChats'),
            value: unreadChatCount?.toString() ?? null,
            onPress: () => router.navigate('/chats'),
          },
          {
            label: t('home.spentToday'),
            value: spendFen === null ? null : formatFenShort(spendFen),
            onPress: () => router.push('/promotions'),
          },
        ]}
      />
      <Divider />
      <Row gap="xl" justify="space-between">
        <Touchable
          label={`${t('home.balance')} ${balance}`}
          hitSlop={spacing.md}
          style={{ flexShrink: 1 }}
          onPress={() => router.push('/wallet')}
        >
          <Row gap="sm">
            <Icon name="wallet" size={18} color="tertiary" />
            <Text variant="secondary" color="secondary">
              {t('home.balance')}
            </Text>
            <Text variant="bodyStrong">{balance}</Text>
          </Row>
        </Touchable>
        <TextButton label={t('home.topUp')} onPress={openTopUp} />
      </Row>
    </Card>
  );
}
