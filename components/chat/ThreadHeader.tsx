import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import type { CallTarget } from '@/domain/calls/call';
import type { Chat } from '@/domain/chats/chat';
import type { Client } from '@/domain/clients/client';
import { getRegionName } from '@/domain/regions';
import { useStartCall } from '@/hooks/useCalls';
import { useIsOnline } from '@/hooks/useConnection';
import { formatBudget } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Avatar } from '../ui/Avatar';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ThreadContact {
  name: string;
  /** Undefined until the first message. */
  chat: Chat | undefined;
  /** Undefined for a portal user who has not been saved as a client. */
  client: Client | undefined;
}

function getCallTarget(chat: Chat | undefined, client: Client | undefined): CallTarget | null {
  if (client?.phoneMasked) return { collection: 'clients', recordId: client.id };
  return chat?.phoneMasked ? { collection: 'chats', recordId: chat.id } : null;
}

export function ThreadHeader({ name, chat, client }: ThreadContact): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const callTarget = getCallTarget(chat, client);
  const facts = client
    ? [
        t(`clients.stages.${client.stage}`),
        formatBudget(client, language),
        ...client.districts.map((district) => getRegionName(district, language)),
      ]
    : [t('chats.portalUser'), chat?.phoneMasked];
  const identity = (
    <>
      <Avatar name={name} size={38} />
      <Column fill>
        <Text variant="section" role="heading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {joinFacts(facts)}
        </Text>
      </Column>
    </>
  );

  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top }]}>
      <BackButton />
      {client ? (
        <Touchable
          label={t('chats.openClient', { name })}
          onPress={() => router.push(`/clients/${client.id}`)}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {callTarget && (
        <IconButton
          icon="phone"
          variant="tinted"
          label={t('calls.call')}
          disabled={!isOnline}
          onPress={() => startCall(callTarget)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.xs,
  },
}));
