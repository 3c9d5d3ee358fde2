import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/tokens';
import { getCallPhase, type Call } from '@/domain/calls/call';
import { useCallRecords, useElapsedSeconds } from '@/hooks/useCalls';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime, formatTimer } from '@/lib/format/dates';
import { formatListingName } from '@/lib/format/listing';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { BackButton } from '../ui/BackButton';
import { Gradient } from '../ui/Card';
import { ConnectionBanner } from '../ui/ConnectionBanner';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CallActions } from './CallActions';
import { CallAvatar } from './CallAvatar';

function CallStatus({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const nowMs = useNow();
  const elapsedSeconds = useElapsedSeconds(call.connectedAt ?? call.startedAt);
  const phase = getCallPhase(call);

  return (
    <Column gap="xs">
      <Text variant="price" color="onFill" align="center" style={styles.status}>
        {joinFacts([
          t(`calls.phases.${phase}`),
          phase === 'connected' && formatTimer(elapsedSeconds),
          phase === 'ended' && formatTimer(call.durationSec ?? 0),
          phase === 'missed' && formatDayAndTime(call.startedAt, nowMs, language),
        ])}
      </Text>
      <Text variant="secondary" color="onFillMuted" align="center" aria-live="polite">
        {t(`calls.hints.${phase}`)}
      </Text>
    </Column>
  );
}

/** Shows only what the call record says, so it is right again after the app has been in the background. */
export function CallView({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { name, listing } = useCallRecords(call);

  return (
    <Page hasDarkTop>
      <Gradient style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xl }]}>
        <ConnectionBanner />
        <View style={styles.topBar}>
          <BackButton variant="glass" />
        </View>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Column gap="lg" align="center">
            <CallAvatar name={name} isRinging={call.status === 'ringing'} />
            <Column gap="xs">
              <Text variant="figure" color="onFill" align="center" role="heading" numberOfLines={2}>
                {name}
              </Text>
              <Text color="onFillMuted" align="center">
                {joinFacts([listing && formatListingName(listing, language), call.phoneMasked])}
              </Text>
            </Column>
            <CallStatus call={call} />
          </Column>
          <Row gap="md" style={styles.relayNotice}>
            <Icon name="shieldCheck" color="onFill" />
            <Text variant="secondary" color="onFill">
              {t('calls.relayNotice')}
            </Text>
          </Row>
        </ScrollView>
        <CallActions call={call} />
      </Gradient>
    </Page>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1 },
  topBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  status: { fontVariant: ['tabular-nums'] },
  relayNotice: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.glass },
}));
