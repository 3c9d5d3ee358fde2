import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLiveDurationSec, type LiveSession } from '@/domain/studio/liveSession';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime, formatDuration } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { ReadOnlyNotice } from '../store/Ownership';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { GradientCard, RowGroup } from '../ui/Card';
import { Divider, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { LiveListingRow } from './LiveListingRow';

/** The result of an ended session, and a manager's view of a colleague's session in any status. */
export function LiveSummary({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const { status, endReason } = session;
  const timeMs = session.startedAt ?? session.scheduledAt;

  return (
    <Screen title={t('live.title')} footer={<Button fill label={t('common.done')} onPress={goBack} />}>
      <ScrollBody>
        <ReadOnlyNotice record={session} />
        <GradientCard>
          <Row gap="sm" justify="space-between">
            <Badge
              tone="glass"
              icon="radio"
              label={endReason ? t(`live.endReasons.${endReason}`) : t(`live.statuses.${status}`)}
            />
            <Text variant="secondary" color="onFill">
              {timeMs !== null && formatDayAndTime(timeMs, nowMs, language)}
            </Text>
          </Row>
          <Text variant="title" color="onFill">
            {session.title}
          </Text>
          <Divider isOnFill />
          <StatRow
            isOnFill
            stats={[
              { label: t('live.duration'), value: formatDuration(getLiveDurationSec(session, nowMs), language) },
              { label: t('live.peakViewers'), value: formatNumber(session.peakViewers) },
            ]}
          />
        </GradientCard>
        {endReason === 'timeout' && <Notice tone="warning" icon="wifiOff" message={t('live.timeoutMessage')} />}
        <SectionHeader title={t('live.listings')} />
        <RowGroup>
          {session.listingIds.map((listingId) => (
            <LiveListingRow key={listingId} listingId={listingId} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
