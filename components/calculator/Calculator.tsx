import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@/domain/deals/deal';
import type { Listing } from '@/domain/listings/listing';
import { formatDisclaimer, formatEstimateText } from '@/lib/format/estimate';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

import { SendToChatSheet } from '../chat/SendToChatSheet';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { CostBreakdown } from './CostBreakdown';
import { CostFields } from './CostFields';
import { CashCard, MortgageCard } from './EstimateCards';
import { LoanFields } from './LoanFields';
import { usePurchaseForm } from './usePurchaseForm';

const TABS = ['mortgage', 'costs'] as const;

export function Calculator({ listing, deal }: { listing?: Listing; deal?: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = usePurchaseForm(listing, deal);
  const [tab, setTab] = useState<(typeof TABS)[number]>(deal && !deal.hasLoan ? 'costs' : 'mortgage');
  const [isSending, setIsSending] = useState(false);
  const { estimate } = form;
  const EstimateCard = tab === 'costs' || form.isCashPurchase ? CashCard : MortgageCard;
  const subject = listing && formatListingName(listing, language);
  const text = estimate ? formatEstimateText(estimate, subject, language) : '';

  return (
    <Screen
      title={t('calculator.title')}
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`calculator.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <>
          <CopyButton label={t('common.copy')} text={text} />
          <Button
            fill
            icon="send"
            label={t('calculator.send')}
            disabled={!estimate}
            onPress={() => setIsSending(true)}
          />
        </>
      }
    >
      <ScrollBody key={tab}>
        <EstimateCard estimate={estimate} subject={subject} />
        {tab === 'mortgage' ? <LoanFields form={form} /> : <CostFields form={form} />}
        {tab === 'costs' && estimate && <CostBreakdown estimate={estimate} />}
        <Text variant="caption" color="tertiary">
          {formatDisclaimer(language)}
        </Text>
      </ScrollBody>
      <SendToChatSheet
        isOpen={isSending}
        onClose={() => setIsSending(false)}
        title={t('calculator.send')}
        text={text}
      />
    </Screen>
  );
}
