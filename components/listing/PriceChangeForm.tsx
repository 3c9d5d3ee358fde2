import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { getPricePerM2, type Listing } from '@/domain/listings/listing';
import { buildPriceChangeSchema } from '@/domain/listings/priceChange';
import { formatPriceInput } from '@/domain/parsing/numbers';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useAccount } from '@/hooks/useAccount';
import { formatListingField } from '@/lib/format/listingFields';
import { getPriceAffixes, formatPrice, formatPricePerM2 } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { useAction } from '../ui/useAction';
import { PriceChangeBadge } from './PriceHistoryCard';

function PricePreview({ listing, price }: { listing: Listing; price: number }): ReactNode {
  const language = useLanguage();
  const pricePerM2 = getPricePerM2({ price, areaM2: listing.areaM2 });
  return (
    <Row gap="sm" wrap>
      <Text variant="bodyStrong">
        {joinFacts([
          formatPrice(price, listing.kind, language),
          pricePerM2 !== null && formatPricePerM2(pricePerM2, language),
        ])}
      </Text>
      <PriceChangeBadge price={price} previousPrice={listing.price || price} />
    </Row>
  );
}

export function PriceChangeForm({ listing, onSaved }: { listing: Listing; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { writer } = useAccount();
  const unit = getInputPriceUnit(listing.kind, language);
  const schema = buildPriceChangeSchema(unit);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(schema),
    defaultValues: { price: formatPriceInput(listing.price, unit) },
  });
  const typedPrice = schema.safeParse(useWatch({ control })).data?.price;
  const currentPrice = formatListingField(listing, 'price', language) ?? t('property.noPrice');

  const { runAction: submitPrice, isPending } = useAction(
    handleSubmit(async ({ price }) => {
      await writer.updateRecord('listings', listing, { price });
      onSaved();
      if (price !== listing.price) showToast(t('listings.price.changed'));
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="price"
        label={t('listings.price.new')}
        hint={t('listings.price.current', { price: currentPrice })}
        {...getPriceAffixes(listing.kind === 'rent' ? 'rent' : unit, language)}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitPrice}
      />
      {typedPrice !== undefined && <PricePreview listing={listing} price={typedPrice} />}
      <Button label={t('common.save')} isLoading={isPending} onPress={submitPrice} />
    </>
  );
}
