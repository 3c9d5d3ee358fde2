import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBudgetUnit, type ClientFormOutput, type ClientFormValues } from '@/domain/clients/forms';
import { LISTING_KINDS } from '@/domain/listings/listing';
import { useProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/lib/i18n';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { DistrictsField } from '../region/DistrictsField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const BUDGET_FIELDS = ['budgetMin', 'budgetMax'] as const;
const SIZE_FIELDS = ['rooms', 'areaMinM2', 'areaMaxM2'] as const;

export function ClientNeedsFields({
  control,
}: {
  control: Control<ClientFormValues, unknown, ClientFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = useProfile();
  const kind = useController({ control, name: 'kind' }).field;
  const districts = useController({ control, name: 'districts' });
  const budgetSuffix = t(`clients.units.${getBudgetUnit(kind.value, language) === 'wan' ? 'wan' : kind.value}`);

  return (
    <Card>
      <SectionHeader title={t('clients.needs')} />
      <SegmentedControl
        options={LISTING_KINDS.map((value) => ({ value, label: t(`clients.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Row gap="sm" align="flex-start">
        {BUDGET_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`clients.fields.${name}`)}
            suffix={budgetSuffix}
            inputMode="decimal"
            fill
          />
        ))}
      </Row>
      <Row gap="sm" align="flex-start">
        {SIZE_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`clients.fields.${name}`)}
            suffix={name === 'rooms' ? undefined : t('clients.units.area')}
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
