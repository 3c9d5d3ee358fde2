import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import { useOpenPromotion } from '@/hooks/usePromotions';
import { useIsOwner } from '@/hooks/useScope';
import { formatPromotionReason, formatPromotionTerms } from '@/lib/format/promotion';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Card, RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { BudgetBar } from './BudgetBar';
import { openPromotionSetup } from './routes';

/** Shows the listing's open promotion, or offers the owner of a published listing to start one. */
export function ListingPromotionCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(listing);
  const { data: promotion, status } = useOpenPromotion(listing.id);
  const row = { leading: <IconTile icon="megaphone" tone="accent" />, onPress: () => openPromotionSetup(listing.id) };

  if (!promotion) {
    if (!isOwner || listing.status !== 'published' || status !== 'ready') return null;
    return (
      <RowGroup>
        <ListRow {...row} title={t('promotions.promoteThis')} subtitle={t('promotions.promoteThisMessage')} />
      </RowGroup>
    );
  }

  const isActive = promotion.status === 'active';
  const rankLabel = isActive && t(`promotions.rank.${promotion.rankBand}`);
  return (
    <Card gap="none" style={styles.card}>
      <ListRow
        {...row}
        title={joinFacts([t(`promotions.badges.${promotion.status}`), rankLabel])}
        subtitle={isActive ? formatPromotionTerms(promotion, language) : formatPromotionReason(promotion, language)}
      />
      <BudgetBar promotion={promotion} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxs } });
