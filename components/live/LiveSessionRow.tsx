import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLiveDurationSec, type LiveSession } from '@/domain/studio/liveSession';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { useIsOwner } from '@/hooks/useScope';
import { formatDayAndTime, formatDuration } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { RecordBadges } from '../studio/RecordBadges';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconTile, ListRow } from '../ui/ListRow';

const STATUS_TONES = { scheduled: 'info', live: 'alertFill', ended: 'neutral' } as const;

export function LiveSessionRow({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { id, status } = session;
  const canStart = useIsOwner(session) && status !== 'ended';
  const timeMs = session.startedAt ?? session.scheduledAt;
  const facts =
    status === 'ended'
      ? [
          formatDuration(getLiveDurationSec(session, nowMs), language),
          t('live.peak', { peakViewers: formatNumber(session.peakViewers) }),
        ]
      : [t('live.listingCount', { count: session.listingIds.length })];
  const timeText =
    timeMs === null || status === 'live' ? t(`live.statuses.${status}`) : formatDayAndTime(timeMs, nowMs, language);

  function openSession(): void {
    router.push({ pathname: '/studio/live', params: { id } });
  }

  function editSession(): void {
    router.push({ pathname: '/studio/live-editor', params: { id } });
  }

  return (
    <ListRow
      leading={<IconTile icon="radio" tone={status === 'ended' ? 'neutral' : 'accent'} />}
      title={session.title}
      subtitle={joinFacts([timeText, ...facts])}
      trailing={
        !canStart && (
          <RecordBadges collection="liveSessions" record={session}>
            <Badge tone={STATUS_TONES[status]} label={t(`live.statuses.${status}`)} />
          </RecordBadges>
        )
      }
      control={
        canStart && (
          <Button
            size="small"
            label={t(status === 'live' ? 'live.resume' : 'live.start')}
            disabled={!isOnline}
            onPress={openSession}
          />
        )
      }
      onPress={canStart && status === 'scheduled' ? editSession : openSession}
    />
  );
}
