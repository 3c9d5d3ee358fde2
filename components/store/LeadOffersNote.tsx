import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';

/** Goes with a store's lead count, which sums its members' counts and so can exceed the number of prospects. */
export function LeadOffersNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="tertiary">
      {t('store.leadOffersNote')}
    </Text>
  );
}
