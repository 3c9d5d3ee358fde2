import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { hasUnsavedPhone } from '@/domain/chats/chat';
import type { DeliveryStatus, ThreadEntry, ThreadRow } from '@/domain/chats/thread';
import { useAccount } from '@/hooks/useAccount';
import { useRetryMessage } from '@/hooks/useChats';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';

import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MessageBubble, type BubbleActions } from './MessageBubble';
import { SavePhoneButton } from './SaveContact';
import type { ThreadContact } from './ThreadHeader';

const STATUS_ICONS = { sending: 'clock', delivered: 'check', failed: 'circleAlert' } as const;

function TimeSeparator({ timeMs }: { timeMs: number }): ReactNode {
  return (
    <Text variant="caption" color="tertiary" style={styles.separator}>
      {formatDayAndTime(timeMs, useNow(), useLanguage())}
    </Text>
  );
}

function DeliveryLine({ status, message, mutation }: ThreadEntry & { status: DeliveryStatus }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const isOnline = useIsOnline();
  const retryMessage = useRetryMessage();
  const color = status === 'failed' ? 'error' : 'tertiary';
  const isWaiting = status === 'sending' && mutation !== undefined && !isOnline;

  return (
    <Row gap="lg">
      <Row gap="xs">
        <Icon name={STATUS_ICONS[status]} size={13} color={color} />
        <Text variant="caption" color={color}>
          {isWaiting ? t('chats.waitingForNetwork') : t(`chats.statuses.${status}`)}
        </Text>
      </Row>
      {mutation?.failure && (
        <TextButton label={t('common.discard')} color="secondary" onPress={() => queue.discardMutation(mutation)} />
      )}
      {status === 'failed' && (
        <TextButton
          label={t('common.retry')}
          disabled={!isOnline}
          onPress={() => retryMessage({ message, mutation })}
        />
      )}
    </Row>
  );
}

type MessageRowProps = ThreadRow & BubbleActions & Omit<ThreadContact, 'name'>;

export function MessageRow({
  message,
  mutation,
  status,
  separatorAt,
  chat,
  client,
  onOpenImage,
  onOpenMenu,
}: MessageRowProps): ReactNode {
  return (
    <Column gap="xs" align={message.direction === 'outbound' ? 'flex-end' : 'flex-start'} style={styles.row}>
      {separatorAt !== null && <TimeSeparator timeMs={separatorAt} />}
      <MessageBubble message={message} onOpenImage={onOpenImage} onOpenMenu={onOpenMenu} />
      {status && <DeliveryLine status={status} message={message} mutation={mutation} />}
      {chat && client && hasUnsavedPhone(message, chat, client) && <SavePhoneButton chat={chat} client={client} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  separator: { alignSelf: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
