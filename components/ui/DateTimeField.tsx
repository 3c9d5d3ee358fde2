import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';

import { SelectField, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  /** Picking a date keeps the time of `valueMs`, and picking a time keeps its date. */
  mode: 'date' | 'time';
  valueMs: number | null;
  minimumMs?: number;
  onChange: (valueMs: number) => void;
}

export function DateTimeField({ mode, valueMs, minimumMs, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(pickedMs: number): void {
    setIsOpen(false);
    onChange(pickedMs);
  }

  return (
    <>
      <SelectField
        {...field}
        value={valueMs === null ? null : formatDate(valueMs, mode === 'date' ? 'dayWithWeekday' : 'time', language)}
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendarDays' : 'clock'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          valueMs={valueMs ?? nowMs}
          minimumMs={minimumMs}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
