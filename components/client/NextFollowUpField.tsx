import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultAppointmentMs } from '@/domain/agenda/agenda';
import { countDaysBetween, getDayStartMs, getShanghaiDay } from '@/domain/time';
import { useToday } from '@/hooks/useNow';

import { AppointmentTimeFields } from '../agenda/AppointmentTimeFields';
import { ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';

const LATER_DAY_COUNTS = [3, 7];

interface NextFollowUpFieldProps {
  valueMs: number | null;
  onChange: (valueMs: number | null) => void;
}

export function NextFollowUpField({ valueMs, onChange }: NextFollowUpFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Column gap="md">
      <Field label={t('clients.fields.nextFollowUpAt')}>
        <ChipGroup
          options={[
            { value: null, label: t('clients.nextFollowUp.none') },
            { value: 1, label: t('common.tomorrow') },
            ...LATER_DAY_COUNTS.map((dayCount) => ({
              value: dayCount,
              label: t('clients.nextFollowUp.inDays', { dayCount }),
            })),
          ]}
          selectedValues={[valueMs === null ? null : countDaysBetween(today, getShanghaiDay(valueMs))]}
          onPress={(dayCount) => onChange(dayCount === null ? null : getDefaultAppointmentMs(today, dayCount))}
        />
      </Field>
      {valueMs !== null && (
        <AppointmentTimeFields valueMs={valueMs} minimumMs={getDayStartMs(today)} onChange={onChange} />
      )}
    </Column>
  );
}
