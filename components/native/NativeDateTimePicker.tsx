import PlatformPicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLanguage } from '@/lib/i18n';
import type { DateTimePickerProps } from '@/lib/services/types';
import { useTheme } from '@/lib/theme';

import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

export function NativeDateTimePicker({
  mode,
  title,
  valueMs,
  minimumMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(() => new Date(valueMs));
  const minimumDate = minimumMs === undefined ? undefined : new Date(minimumMs);
  const pickerProps = { mode, value, minimumDate, timeZoneName: 'Asia/Shanghai' };

  // Android's picker is a dialog with its own buttons. The iOS picker is a plain view.
  if (Platform.OS === 'android') {
    return (
      <PlatformPicker
        {...pickerProps}
        is24Hour
        onValueChange={(_event, date) => onConfirm(date.getTime())}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onCancel} isContentDraggable={false}>
      <Column align="center">
        <PlatformPicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={language === 'zh' ? 'zh-CN' : 'en-GB'}
          themeVariant={scheme}
          accentColor={colors.brand}
          onValueChange={(_event, date) => setValue(date)}
        />
      </Column>
      <Button label={t('common.done')} onPress={() => onConfirm(value.getTime())} />
    </Sheet>
  );
}
