import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorruptDraftsCard } from '@/components/sync/CorruptDraftsCard';
import { DraftCard } from '@/components/sync/DraftCard';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCorruptDraftCount, useDrafts, type Draft } from '@/hooks/useDrafts';
import { goBack } from '@/lib/navigation';

function renderDraftCard({ item }: { item: Draft }): ReactElement {
  return <DraftCard mutation={item.mutation} isBlocked={item.isBlocked} />;
}

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const corruptCount = useCorruptDraftCount();

  return (
    <Screen title={t('sync.title')}>
      <ResourceList
        resource={drafts}
        renderItem={renderDraftCard}
        header={corruptCount > 0 && <CorruptDraftsCard count={corruptCount} />}
        emptyState={
          corruptCount === 0 && (
            <StateMessage
              icon="checkCheck"
              tone="success"
              title={t('sync.empty')}
              message={t('sync.emptyMessage')}
              action={{ label: t('common.goBack'), onPress: goBack }}
            />
          )
        }
      />
    </Screen>
  );
}
