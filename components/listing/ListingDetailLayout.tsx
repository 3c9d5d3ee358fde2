import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/tokens';
import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { useIsOwner } from '@/hooks/useScope';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/Button';
import { ConnectionBanner } from '../ui/ConnectionBanner';
import { Column, Row } from '../ui/Layout';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';
import type { Action } from '../ui/useAction';
import { useRefreshControl } from '../ui/useRefreshControl';
import { ListingFooter } from './ListingFooter';
import { ListingGallery } from './ListingGallery';
import { ListingMenu } from './ListingMenu';

/** The gallery's height below the status bar. */
const GALLERY_HEIGHT = 260;
const COLLAPSE_OFFSET = GALLERY_HEIGHT - radius.sheet - sizes.button;

interface ListingDetailLayoutProps {
  listing: Listing;
  onRefresh: Action;
  children: ReactNode;
}

/** The gallery under a rounded sheet of cards. The top bar becomes opaque once the gallery has scrolled away. */
export function ListingDetailLayout({ listing, onRefresh, children }: ListingDetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwner = useIsOwner(listing);
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEditable = isOwner && !isListingClosed(listing);
  const variant = isCollapsed ? 'secondary' : 'scrim';

  return (
    <Page hasDarkTop={!isCollapsed}>
      <Row gap="sm" style={[styles.topBar, isCollapsed && styles.opaqueBar, { paddingTop: insets.top + spacing.xs }]}>
        <BackButton variant={variant} />
        <Column fill>
          {isCollapsed && (
            <Text variant="section" numberOfLines={1}>
              {formatListingName(listing, language)}
            </Text>
          )}
        </Column>
        {isEditable && (
          <IconButton
            icon="share2"
            variant={variant}
            label={t('common.share')}
            onPress={() => router.push(`/listings/poster?id=${listing.id}`)}
          />
        )}
        {isOwner && (
          <IconButton icon="ellipsis" variant={variant} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
        )}
      </Row>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        contentContainerStyle={{ paddingBottom: isEditable ? 0 : insets.bottom }}
      >
        <ListingGallery listing={listing} height={insets.top + GALLERY_HEIGHT} />
        <Column style={styles.sheet}>
          <ConnectionBanner />
          <Column gap="md" style={styles.cards}>
            {children}
          </Column>
        </Column>
      </ScrollView>
      {isEditable && <ListingFooter listing={listing} />}
      {isOwner && <ListingMenu listing={listing} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />}
    </Page>
  );
}

const useStyles = createStyles((colors) => ({
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  opaqueBar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  sheet: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  cards: { padding: spacing.lg },
}));
