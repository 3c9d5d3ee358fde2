import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import type { Promotion } from '@/domain/promotions/promotion';
import { goBack } from '@/lib/navigation';

import { ReadOnlyNotice } from '../store/Ownership';
import { Button } from '../ui/Button';
import { Screen, ScrollBody } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { PromotionCard } from './PromotionCard';

/** Shows an ended promotion or a colleague's. Without `promotion` it says that the listing cannot be promoted. */
export function ReadOnlyPromotionScreen({
  listing,
  promotion,
}: {
  listing: Listing;
  promotion?: Promotion;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('promotions.manageTitle')}
      footer={<Button fill variant="secondary" label={t('common.goBack')} onPress={goBack} />}
    >
      <ScrollBody>
        <ReadOnlyNotice record={listing} />
        {promotion ? (
          <PromotionCard promotion={promotion} />
        ) : (
          <StateMessage
            icon="megaphone"
            tone="neutral"
            title={t('promotions.notPromoted')}
            message={t('promotions.notPromotedMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
