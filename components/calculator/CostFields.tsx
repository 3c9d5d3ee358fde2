import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getHoldingPeriod, HOME_ORDINALS, SMALL_HOME_MAX_AREA_M2 } from '@/domain/calculator/taxes';
import { HOLDING_PERIODS } from '@/domain/listings/listing';
import { getShanghaiDay } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/lib/services/context';

import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Column, Divider, Row } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { NumberField, PriceField } from './NumberField';
import type { PurchaseForm } from './usePurchaseForm';

function HoldingPeriodField({ form: { control } }: { form: PurchaseForm }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { DateTimePicker } = useServices();
  const period = useController({ control, name: 'holdingPeriod' }).field;
  const [isPicking, setIsPicking] = useState(false);

  function selectAcquisitionDate(acquiredAt: number): void {
    setIsPicking(false);
    period.onChange(getHoldingPeriod(getShanghaiDay(acquiredAt), getShanghaiDay(nowMs)));
  }

  return (
    <Field label={t('calculator.holdingPeriod')}>
      <Row gap="sm" wrap>
        {HOLDING_PERIODS.map((value) => (
          <Chip
            key={value}
            label={t(`property.holdingPeriods.${value}`)}
            isSelected={value === period.value}
            onPress={() => period.onChange(value)}
          />
        ))}
        <Chip label={t('calculator.fromDate')} trailingIcon="calendarDays" onPress={() => setIsPicking(true)} />
      </Row>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('calculator.acquisitionDate')}
          valueMs={nowMs}
          onConfirm={selectAcquisitionDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

export function CostFields({ form }: { form: PurchaseForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const isDwelling = useController({ control, name: 'isStandardDwelling' }).field;
  const homeOrdinal = useController({ control, name: 'homeOrdinal' }).field;
  const isOnlyHome = useController({ control, name: 'isOnlyHome' }).field;

  return (
    <Card style={{ paddingBottom: 0 }}>
      <PriceField form={form} name="price" label={t('calculator.price')} />
      <Row gap="md" align="flex-start">
        {isDwelling.value && (
          <NumberField
            form={form}
            name="areaM2"
            label={t('property.fields.areaM2')}
            placeholder={`≤ ${SMALL_HOME_MAX_AREA_M2}`}
            suffix={t('property.units.area')}
            fill
          />
        )}
        <NumberField form={form} name="commissionPercent" label={t('deals.fields.commissionPercent')} suffix="%" fill />
      </Row>
      {isDwelling.value && (
        <>
          <Field label={t('calculator.homeOrdinal')}>
            <ChipGroup
              options={HOME_ORDINALS.map((value) => ({ value, label: t(`calculator.homeOrdinals.${value}`) }))}
              selectedValues={[homeOrdinal.value]}
              onPress={homeOrdinal.onChange}
            />
          </Field>
          <HoldingPeriodField form={form} />
        </>
      )}
      <Column>
        {isDwelling.value && (
          <SwitchRow title={t('calculator.isOnlyHome')} value={isOnlyHome.value} onChange={isOnlyHome.onChange} />
        )}
        <Divider />
        <SwitchRow
          title={t('calculator.specialProperty')}
          subtitle={isDwelling.value ? undefined : t('calculator.specialPropertyHint')}
          value={!isDwelling.value}
          onChange={(isSpecial) => isDwelling.onChange(!isSpecial)}
        />
      </Column>
    </Card>
  );
}
