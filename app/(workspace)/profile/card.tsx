import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPlacements } from '@/components/account/CardPlacements';
import { ContactSwitch } from '@/components/account/ContactSwitch';
import { DraftBadge } from '@/components/sync/DraftBadge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { retryCardSyncContract } from '@/domain/account/contracts';
import { buildPublicProfile } from '@/domain/agents/card';
import { useCallable } from '@/hooks/useCallable';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';

export default function ProfileCardScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const retry = useCallable(retryCardSyncContract);
  const listing = useRecords('listings').data.find(({ status }) => status === 'published');

  return (
    <Screen
      title={t('account.card.title')}
      actions={<DraftBadge collection="agents" recordId={profile.id} />}
      footer={
        <Button fill icon="pencil" label={t('account.editProfile')} onPress={() => router.push('/profile/edit')} />
      }
    >
      <ScrollBody>
        {profile.portalSync?.status === 'failed' && (
          <Notice
            tone="warning"
            icon="cloudAlert"
            message={t('account.card.syncFailed')}
            action={{ label: t('common.retry'), onPress: () => retry.mutateAsync({}) }}
          />
        )}
        <ContactSwitch />
        <CardPlacements card={buildPublicProfile(profile)} listing={listing} />
      </ScrollBody>
    </Screen>
  );
}
