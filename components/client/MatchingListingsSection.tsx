import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import type { Client } from '@/domain/clients/client';
import type { ListingMatch } from '@/domain/clients/matching';
import { getCoverUrl } from '@/domain/listings/listing';
import { useMatchingListings } from '@/hooks/useClients';
import { useIsOwner } from '@/hooks/useScope';
import { formatListingName, formatListingPrice } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

import { ChipScroller } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Photo } from '../ui/Photo';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_TILE_COUNT = 6;
/** A tile has room for one reason. The full list of matches shows them all. */
const BUDGET_REASONS = ['withinBudget', 'underBudget', 'overBudget'];

function MatchTile({ match }: { match: ListingMatch }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { listing, reasons } = match;
  const mainReason = reasons.find((reason) => BUDGET_REASONS.includes(reason)) ?? reasons[0];
  const name = formatListingName(listing, language);

  return (
    <Touchable label={name} onPress={() => router.push(`/listings/${listing.id}`)} style={styles.tile}>
      <Photo uri={getCoverUrl(listing)} style={styles.photo} />
      <Text variant="bodyStrong">{formatListingPrice(listing, language)}</Text>
      <Text variant="secondary" color="secondary" numberOfLines={1}>
        {name}
      </Text>
      {mainReason && (
        <Text variant="caption" color={mainReason === 'overBudget' ? 'warning' : 'success'} numberOfLines={1}>
          {t(`clients.reasons.${mainReason}`)}
        </Text>
      )}
    </Touchable>
  );
}

export function MatchingListingsSection({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(client);
  const { data: matches, status } = useMatchingListings(client);
  if (status !== 'ready') return null;

  const seeAllAction = {
    label: t('clients.seeAll', { count: matches.length }),
    onPress: () => router.push(`/clients/matching-listings?clientId=${client.id}`),
  };
  const editAction = { label: t('clients.editNeeds'), onPress: () => router.push(`/clients/edit?id=${client.id}`) };

  return (
    <>
      <SectionHeader title={t('clients.matchingListings')} action={matches.length > 0 ? seeAllAction : undefined} />
      {matches.length > 0 ? (
        <ChipScroller>
          {matches.slice(0, MAX_TILE_COUNT).map((match) => (
            <MatchTile key={match.id} match={match} />
          ))}
        </ChipScroller>
      ) : (
        <Notice
          tone="neutral"
          icon="searchX"
          message={t('clients.noMatchingListings')}
          action={isOwner ? editAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 156 },
  photo: { height: 96, marginBottom: spacing.xs, borderRadius: radius.control },
});
