import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCallPhase, isCallActive, type Call } from '@/domain/calls/call';
import { useCallHistory, useCallRecords, useStartCall } from '@/hooks/useCalls';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime, formatDuration } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { StateMessage } from '../ui/StateMessage';

const DIRECTION_ICONS = { inbound: 'phoneIncoming', outbound: 'phoneOutgoing' } as const;

function CallRow({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const { name } = useCallRecords(call);
  const phase = getCallPhase(call);
  const outcome = call.durationSec ? formatDuration(call.durationSec, language) : t(`calls.phases.${phase}`);

  return (
    <RowGroup>
      <ListRow
        leading={
          phase === 'missed' ? (
            <IconTile icon="phoneMissed" tone="error" />
          ) : (
            <IconTile icon={DIRECTION_ICONS[call.direction]} tone={call.durationSec ? 'success' : 'neutral'} />
          )
        }
        title={name}
        titleColor={phase === 'missed' ? 'error' : 'primary'}
        subtitle={joinFacts([outcome, formatDayAndTime(call.startedAt, nowMs, language)])}
        onPress={() => router.push(`/calls/${call.id}`)}
        control={
          !isCallActive(call) && (
            <IconButton
              key={call.id}
              icon="phone"
              variant="tinted"
              label={t('calls.callName', { name })}
              disabled={!isOnline}
              onPress={() => startCall(call.target)}
            />
          )
        }
      />
    </RowGroup>
  );
}

function renderCall({ item }: { item: Call }): ReactElement {
  return <CallRow call={item} />;
}

export function CallHistory(): ReactNode {
  const { t } = useTranslation();
  return (
    <ResourceList
      resource={useCallHistory()}
      renderItem={renderCall}
      emptyState={
        <StateMessage
          icon="phone"
          title={t('calls.emptyTitle')}
          message={t('calls.emptyMessage')}
          action={{ label: t('calls.openClients'), onPress: () => router.navigate('/clients?tab=clients') }}
        />
      }
    />
  );
}
