import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPricePerM2 } from '@/domain/listings/listing';
import { readListingContent } from '@/domain/listings/listingForm';
import { getRegionName } from '@/domain/regions';
import { useListingFormValues } from '@/hooks/useListingEditor';
import { useDistrictAverage } from '@/hooks/useMarketStats';
import { getPriceAffixes, formatPrice, formatPricePerM2 } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ListingTextField, type SectionProps } from './fields';

/** Area and price. The line below repeats the price as it was understood, so that a wrong unit is noticed. */
export function PriceFields({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const values = useListingFormValues(form);
  const { kind, district, price, areaM2 } = readListingContent(values);
  const pricePerM2 = getPricePerM2({ price, areaM2 });
  const districtAverage = useDistrictAverage(district, kind);
  const summary = joinFacts([
    price !== null && price > 0 && formatPrice(price, kind, language),
    pricePerM2 !== null && pricePerM2 > 0 && formatPricePerM2(pricePerM2, language),
    district !== null &&
      districtAverage !== null &&
      t('listingEditor.districtAverage', {
        district: getRegionName(district, language),
        price: formatPricePerM2(districtAverage, language),
      }),
  ]);

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-start">
        <ListingTextField fill form={form} name="areaM2" keyboardType="decimal-pad" suffix={t('property.units.area')} />
        <ListingTextField
          fill
          form={form}
          name="price"
          keyboardType="decimal-pad"
          {...getPriceAffixes(kind === 'rent' ? 'rent' : values.salePriceUnit, language)}
        />
      </Row>
      {summary !== '' && (
        <Text variant="secondary" color="tertiary">
          {summary}
        </Text>
      )}
    </Column>
  );
}
