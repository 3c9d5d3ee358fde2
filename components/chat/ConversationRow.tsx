import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/domain/chats/conversations';
import { useMessageDraft } from '@/hooks/useChats';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Avatar } from '../ui/Avatar';
import { Badge, CountBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, name, client, preview, isQueued, unreadCount } = conversation;
  const { t } = useTranslation();
  const time = formatTimeAgo(preview.sentAt, useNow(), useLanguage());
  const draft = useMessageDraft(id).trim();
  const previewText = preview.type === 'text' ? preview.text : t(`chats.previews.${preview.type}`);
  const isDraftShown = Boolean(draft) && unreadCount === 0;
  const description = joinFacts([
    unreadCount > 0 && t('chats.unreadCount', { count: unreadCount }),
    preview.hasFailed && t('chats.statuses.failed'),
    previewText,
    time,
  ]);

  return (
    <Touchable label={name} accessibilityHint={description} onPress={() => router.push(`/chats/${id}`)}>
      <Card>
        <Row gap="md">
          <Avatar name={name} />
          <Column gap="xs" fill>
            <Row gap="sm" align="baseline">
              <Row gap="xs" wrap fill>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {name}
                </Text>
                {!client && <Badge label={t('chats.notClient')} tone="accent" />}
              </Row>
              <Text variant="caption" color="tertiary">
                {time}
              </Text>
            </Row>
            <Row gap="xs">
              {preview.hasFailed && <Icon name="circleAlert" size={14} color="error" />}
              {isQueued && !preview.hasFailed && <Icon name="clock" size={14} color="tertiary" />}
              {isDraftShown && (
                <Text variant="secondary" color="error">
                  {t('chats.previews.draft')}
                </Text>
              )}
              <Column fill>
                <Text variant="secondary" color={unreadCount > 0 ? 'primary' : 'tertiary'} numberOfLines={1}>
                  {isDraftShown ? draft : previewText}
                </Text>
              </Column>
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
