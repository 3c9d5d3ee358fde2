import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../ui/DateTimeField';
import { Column, Row } from '../ui/Layout';

interface AppointmentTimeFieldsProps {
  valueMs: number;
  minimumMs?: number;
  onChange: (valueMs: number) => void;
}

export function AppointmentTimeFields({ minimumMs, ...field }: AppointmentTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <Column style={{ flex: 3 }}>
        <DateTimeField {...field} mode="date" label={t('agenda.date')} minimumMs={minimumMs} />
      </Column>
      <Column style={{ flex: 2 }}>
        <DateTimeField {...field} mode="time" label={t('agenda.time')} />
      </Column>
    </Row>
  );
}
