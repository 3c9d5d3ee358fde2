import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getShanghaiDay, SHANGHAI_OFFSET } from '@/domain/time';
import { formatDate } from '@/lib/format/dates';
import type { DateTimePickerProps } from '@/lib/services/types';

/** Takes the date or the time as text, in a field labelled `YYYY-MM-DD` or `HH:mm`. */
export function DateTimePickerStandIn({ mode, title, valueMs, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(getShanghaiDay(valueMs));
  const [time, setTime] = useState(formatDate(valueMs, 'time', 'en'));
  const pickedMs = Date.parse(`${day}T${time}:00${SHANGHAI_OFFSET}`);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      {mode === 'date' ? (
        <TextField label="YYYY-MM-DD" defaultValue={day} onChangeText={setDay} />
      ) : (
        <TextField label="HH:mm" defaultValue={time} onChangeText={setTime} />
      )}
      <Button label={t('common.done')} disabled={Number.isNaN(pickedMs)} onPress={() => onConfirm(pickedMs)} />
    </Sheet>
  );
}
