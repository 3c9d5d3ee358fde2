import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '@/constants/tokens';
import type { ThreadRow } from '@/domain/chats/thread';
import type { ThreadResource } from '@/hooks/useChatThread';
import { useTheme } from '@/lib/theme';

import { IconButton } from '../ui/Button';
import { ImageViewer } from '../ui/ImageViewer';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ResourceFallback } from '../ui/ResourceView';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import type { ThreadContact } from './ThreadHeader';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_THRESHOLD = 200;

function getRowKey({ message }: ThreadRow): string {
  return message.id;
}

function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      {(['65%', '50%', '40%', '70%'] as const).map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={44} isRound />
        </Column>
      ))}
    </Skeleton>
  );
}

function OlderPageStatus({ thread: { olderPages, loadOlderPage } }: { thread: ThreadResource }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (olderPages === 'loading') return <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />;
  if (olderPages !== 'failed') return null;
  return (
    <Notice
      tone="warning"
      icon="cloudOff"
      message={t('chats.olderFailed')}
      action={{ label: t('common.retry'), onPress: loadOlderPage }}
    />
  );
}

interface ThreadMessagesProps extends ThreadContact {
  thread: ThreadResource;
  listRef: RefObject<FlatList<ThreadRow> | null>;
}

export function ThreadMessages({ thread, name, chat, client, listRef }: ThreadMessagesProps): ReactNode {
  const { t } = useTranslation();
  const [openImageUrl, setOpenImageUrl] = useState<string | null>(null);
  const [menuText, setMenuText] = useState<string | null>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const imageUrls = thread.data.flatMap(({ message: { content } }) => (content.type === 'image' ? content.url : []));
  const openImageIndex = imageUrls.indexOf(openImageUrl ?? '');

  if (thread.data.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        {thread.status === 'ready' ? (
          <StateMessage
            icon="messageCircle"
            title={t('chats.startTitle', { name })}
            message={t('chats.startMessage')}
          />
        ) : (
          <ResourceFallback resource={thread} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }
  return (
    <Column fill>
      {thread.hasFailed && (
        <Notice
          isBanner
          tone="error"
          icon="circleAlert"
          message={t('chats.newerFailed')}
          action={{ label: t('common.retry'), onPress: thread.refresh }}
        />
      )}
      {/* FlashList cannot be inverted, and inversion keeps the newest message above the opening keyboard. */}
      <FlatList
        ref={listRef}
        aria-label={t('chats.messages')}
        inverted
        data={[...thread.data].reverse()}
        keyExtractor={getRowKey}
        renderItem={({ item }) => (
          <MessageRow {...item} chat={chat} client={client} onOpenImage={setOpenImageUrl} onOpenMenu={setMenuText} />
        )}
        ListFooterComponent={<OlderPageStatus thread={thread} />}
        onEndReached={thread.olderPages === 'available' ? thread.loadOlderPage : undefined}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_THRESHOLD)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_THRESHOLD }}
        initialNumToRender={15}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrowDown"
            variant="tinted"
            label={t('chats.scrollToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      <MessageMenu text={menuText} onClose={() => setMenuText(null)} />
      <ImageViewer
        uris={imageUrls}
        openIndex={openImageIndex < 0 ? null : openImageIndex}
        onClose={() => setOpenImageUrl(null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end' },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
});
