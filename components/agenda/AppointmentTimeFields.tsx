import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../ui/DateTimeField';
import { Row } from '../ui/Layout';

interface AppointmentTimeFieldsProps {
  valueMs: number;
  minimumMs?: number;
  onChange: (valueMs: number) => void;
}

export function AppointmentTimeFields({ minimumMs, ...field }: AppointmentTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <DateTimeField {...field} fill mode="date" label={t('agenda.date')} minimumMs={minimumMs} />
      <DateTimeField {...field} fill mode="time" label={t('agenda.time')} />
    </Row>
  );
}
