import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '@/constants/tokens';
import { getCoverUrl, type Listing } from '@/domain/listings/listing';
import { formatListingName, formatListingPrice, formatListingSize } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { TextButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_ROW_COUNT = 2;

export function MatchedListings({ listings }: { listings: Listing[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleListings = isExpanded ? listings : listings.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = listings.length - visibleListings.length;

  return (
    <Column gap="sm" style={styles.panel}>
      {visibleListings.map((listing) => (
        <Touchable
          key={listing.id}
          label={formatListingName(listing, language)}
          onPress={() => router.push(`/listings/${listing.id}`)}
          style={styles.row}
        >
          <Photo uri={getCoverUrl(listing)} style={styles.photo} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {formatListingName(listing, language)}
            </Text>
            <Text variant="secondary" color="tertiary" numberOfLines={2}>
              {formatListingSize(listing, language)}
            </Text>
          </Column>
          <Text variant="bodyStrong">{formatListingPrice(listing, language)}</Text>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Column align="center">
          <TextButton label={t('leads.moreMatches', { count: hiddenCount })} onPress={() => setIsExpanded(true)} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { padding: spacing.sm, borderRadius: radius.control, backgroundColor: colors.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: 58, height: 44 },
}));
