import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ClientFormOutput, type ClientFormValues } from '@/domain/clients/forms';
import { LISTING_KINDS } from '@/domain/listings/listing';
import { parsePrice } from '@/domain/parsing/numbers';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useProfile } from '@/hooks/useProfile';
import { getPriceAffixes, formatPrice } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { DistrictsField } from '../region/DistrictsField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const SIZE_FIELDS = ['rooms', 'areaMinM2', 'areaMaxM2'] as const;

interface ClientFieldProps {
  control: Control<ClientFormValues, unknown, ClientFormOutput>;
}

/** The hint repeats an amount in yuan with separators, so that a missing zero is noticed. */
function BudgetField({ control, name }: ClientFieldProps & { name: 'budgetMin' | 'budgetMax' }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [kind, text] = useWatch({ control, name: ['kind', name] });
  const unit = getInputPriceUnit(kind, language);
  const yuan = parsePrice(text, unit);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`clients.fields.${name}`)}
      {...getPriceAffixes(kind === 'rent' ? 'rent' : unit, language)}
      hint={yuan && unit === 'yuan' ? formatPrice(yuan, kind, language) : undefined}
      inputMode="decimal"
      fill
    />
  );
}

export function ClientNeedsFields({ control }: ClientFieldProps): ReactNode {
  const { t } = useTranslation();
  const { city } = useProfile();
  const kind = useController({ control, name: 'kind' }).field;
  const districts = useController({ control, name: 'districts' });

  return (
    <Card>
      <SectionHeader title={t('clients.needs')} />
      <SegmentedControl
        options={LISTING_KINDS.map((value) => ({ value, label: t(`clients.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Row gap="sm" align="flex-start">
        <BudgetField control={control} name="budgetMin" />
        <BudgetField control={control} name="budgetMax" />
      </Row>
      <Row gap="sm" align="flex-start">
        {SIZE_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`clients.fields.${name}`)}
            suffix={name === 'rooms' ? undefined : t('property.units.area')}
            inputMode="numeric"
            fill
          />
        ))}
      </Row>
      <DistrictsField
        label={t('clients.fields.districts')}
        city={city}
        districts={districts.field.value}
        onChange={districts.field.onChange}
        error={translateFieldError(t, districts.fieldState.error)}
      />
    </Card>
  );
}
