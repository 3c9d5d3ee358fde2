import type { ReactNode } from 'react';

import type { Listing } from '@/domain/listings/listing';
import type { BidThreshold } from '@/domain/promotions/contracts';
import { formatBidInput } from '@/domain/promotions/termsForm';
import type { Resource } from '@/hooks/useRecords';

import { BidCard } from './BidCard';
import { BudgetCard } from './BudgetCard';
import { CostSummary } from './CostSummary';
import { RankCard } from './RankCard';
import type { TermsForm } from './useTermsForm';

interface TermsFieldsProps {
  listing: Listing;
  threshold: Resource<BidThreshold | undefined>;
  form: TermsForm;
}

export function TermsFields({ listing, threshold, form }: TermsFieldsProps): ReactNode {
  return (
    <>
      <RankCard
        listing={listing}
        threshold={threshold}
        bidFen={form.bidFen}
        onBidChange={(bidFen) => form.setField('bidPerClickFen', formatBidInput(bidFen))}
      />
      <BidCard listing={listing} form={form} />
      <BudgetCard form={form} />
      <CostSummary form={form} />
    </>
  );
}
