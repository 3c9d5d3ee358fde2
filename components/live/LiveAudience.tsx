import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { getLiveDurationSec, type LiveComment, type LiveSession } from '@/domain/studio/liveSession';
import { SECOND_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { formatTimer } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/money';
import { createStyles } from '@/lib/theme';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function OnAirBadges({ session, isReconnecting }: { session: LiveSession; isReconnecting: boolean }): ReactNode {
  const { t } = useTranslation();
  const duration = formatTimer(getLiveDurationSec(session, useNow(SECOND_MS)));
  const counts = {
    viewerCount: formatNumber(session.viewerCount ?? 0),
    peakViewers: formatNumber(session.peakViewers),
  };
  return (
    <Row gap="sm" fill wrap>
      {isReconnecting ? (
        <Badge tone="warning" icon="refreshCw" label={t('live.reconnecting')} />
      ) : (
        <Badge tone="alertFill" label={t('live.onAir', { duration })} />
      )}
      <Badge tone="scrim" icon="eye" label={t('live.audience', counts)} />
    </Row>
  );
}

/** The latest comment is at the bottom. `comments` is ordered oldest first. */
export function LiveComments({ comments }: { comments: LiveComment[] }): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      inverted
      data={[...comments].reverse()}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { displayName, text } }) => (
        <View style={styles.comment}>
          <Text variant="secondary" color="onFill">
            <Text variant="secondaryStrong" color="onFill">
              {displayName}
            </Text>{' '}
            {text}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexGrow: 0, maxHeight: 190, maxWidth: '85%' },
  content: { gap: spacing.sm },
  comment: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
}));
