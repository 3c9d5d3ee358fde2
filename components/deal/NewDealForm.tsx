import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DealTerms } from '@/domain/deals/deal';
import { filterDeals, listAvailableListings } from '@/domain/deals/pipeline';
import { buildDefaultFormValues, type TermsFormValues } from '@/domain/deals/termsForm';
import type { Listing } from '@/domain/listings/listing';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useStartDeal } from '@/hooks/useDeals';
import { useRecords } from '@/hooks/useRecords';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { PartyFields } from './PartyFields';
import { TermsFields } from './TermsFields';
import { useDealPromotion } from './useDealPromotion';
import { useTermsForm } from './useTermsForm';

const NO_LISTING = { kind: 'sale', price: null } as const;

interface NewDealFormProps {
  /** The agent's own listings. */
  listings: Listing[];
  initialListingId?: string;
  initialClientId?: string;
}

export function NewDealForm({ listings, initialListingId, initialClientId }: NewDealFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const startDeal = useStartDeal();
  const deals = useRecords('deals').data;
  const clients = useRecords('clients').data;
  const [listingId, setListingId] = useState(initialListingId);
  const [clientId, setClientId] = useState(initialClientId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const promotion = useDealPromotion(listingId);

  const availableListings = listAvailableListings(listings, deals);
  const listing = availableListings.find(({ id }) => id === listingId);
  const client = clients.find(({ id }) => id === clientId);
  const openDeals = filterDeals(deals, 'open').filter((deal) => deal.listingId === listing?.id);
  const duplicateDeal = openDeals.find((deal) => deal.clientId === clientId);

  function buildListingValues({ kind, price }: Pick<Listing, 'kind' | 'price'>): TermsFormValues {
    return buildDefaultFormValues(kind, price, getInputPriceUnit(kind, language));
  }

  const { kind } = listing ?? NO_LISTING;
  const form = useTermsForm(kind, getInputPriceUnit(kind, language), buildListingValues(listing ?? NO_LISTING));
  const allowLeaving = useDiscardGuard(form.isDirty);

  function selectListing(newListing: Listing): void {
    setListingId(newListing.id);
    // Typed amounts are kept unless the kind changes, which changes their meaning and unit.
    if (!form.isDirty || newListing.kind !== kind) form.reset(buildListingValues(newListing));
  }

  async function saveDeal(terms: DealTerms): Promise<void> {
    if (!listing || !client) return;
    const dealId = await startDeal(listing, client, terms);
    playSuccessHaptic();
    allowLeaving();
    router.replace(`/deals/${dealId}`);
    await promotion.offerAction('pause');
  }

  function submitForm(): Promise<void> {
    setIsSubmitted(true);
    return form.handleSubmit(saveDeal)();
  }

  return (
    <Screen
      title={t('deals.new.title')}
      footer={<Button fill label={t('deals.new.submit')} disabled={duplicateDeal !== undefined} onPress={submitForm} />}
    >
      <ScrollBody>
        {Boolean(listingId) && !listing && <Notice tone="warning" message={t('deals.new.listingUnavailable')} />}
        <PartyFields
          listings={availableListings}
          listing={listing}
          onSelectListing={selectListing}
          clients={clients}
          client={client}
          onSelectClient={({ id }) => setClientId(id)}
          showsErrors={isSubmitted}
        />
        {duplicateDeal && (
          <Notice
            tone="warning"
            message={t('deals.new.duplicate')}
            action={{ label: t('deals.open'), onPress: () => router.replace(`/deals/${duplicateDeal.id}`) }}
          />
        )}
        {!duplicateDeal && openDeals.length > 0 && (
          <Notice tone="info" message={t('deals.competing.open', { count: openDeals.length })} />
        )}
        <TermsFields form={form} />
        {promotion.availableAction === 'pause' && (
          <Notice tone="accent" icon="megaphone" message={t('deals.promotion.pause.notice')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
