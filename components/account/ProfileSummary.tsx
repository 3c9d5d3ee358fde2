import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import { useRecords, type Resource } from '@/hooks/useRecords';
import { formatNumber } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';

import { Avatar } from '../ui/Avatar';
import { GradientCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function formatRecordCount<Item>(
  { status, data }: Resource<Item[]>,
  isCounted: (item: Item) => boolean = () => true,
): string | null {
  return status === 'ready' ? formatNumber(data.filter(isCounted).length) : null;
}

export function ProfileSummary(): ReactNode {
  const { t } = useTranslation();
  const { name, photoUrl, role, storeName, phone } = useProfile();
  const listingCount = formatRecordCount(useRecords('listings'), ({ status }) => status !== 'removed');
  const clientCount = formatRecordCount(useRecords('clients'));
  const dealCount = formatRecordCount(useRecords('deals'), ({ stage }) => stage === 'done');

  return (
    <GradientCard>
      <Touchable label={t('account.editProfile')} onPress={() => router.push('/profile/edit')}>
        <Row gap="md">
          <Avatar name={name} photoUrl={photoUrl} size={56} isOnFill />
          <Column gap="xxs" fill>
            <Text variant="price" color="onFill" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="onFill" numberOfLines={2}>
              {joinFacts([t(`account.roles.${role}`), storeName ?? phone])}
            </Text>
          </Column>
          <Icon name="chevronRight" color="onFill" />
        </Row>
      </Touchable>
      <Divider isOnFill />
      <StatRow
        isOnFill
        stats={[
          { label: t('common.tabs.listings'), value: listingCount, onPress: () => router.navigate('/listings') },
          {
            label: t('common.tabs.clients'),
            value: clientCount,
            onPress: () => router.navigate('/clients?tab=clients'),
          },
          { label: t('account.dealsDone'), value: dealCount, onPress: () => router.push('/deals') },
        ]}
      />
    </GradientCard>
  );
}
