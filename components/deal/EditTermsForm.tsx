import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal, DealTerms } from '@/domain/deals/deal';
import { getTermsChanges } from '@/domain/deals/terms';
import { buildFormValues } from '@/domain/deals/termsForm';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useDealWriter } from '@/hooks/useDeals';
import { useLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { Button } from '../ui/Button';
import { Screen, ScrollBody } from '../ui/Screen';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { TermsFields } from './TermsFields';
import { useTermsForm } from './useTermsForm';

export function EditTermsForm({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  // Edits are compared with the deal as it was opened, so that they merge with changes from another phone.
  const [baseDeal] = useState(deal);
  const { updateDeal } = useDealWriter(baseDeal);
  const priceUnit = getInputPriceUnit(deal.kind, useLanguage());
  const form = useTermsForm(deal.kind, priceUnit, buildFormValues(baseDeal, priceUnit));
  const allowLeaving = useDiscardGuard(form.isDirty);

  async function saveTerms(terms: DealTerms): Promise<void> {
    await updateDeal(getTermsChanges(baseDeal, terms));
    allowLeaving();
    goBack();
    showToast(t('common.saved'));
  }

  return (
    <Screen
      title={t('deals.editTerms')}
      footer={<Button fill label={t('common.save')} onPress={form.handleSubmit(saveTerms)} />}
    >
      <ScrollBody>
        <TermsFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
