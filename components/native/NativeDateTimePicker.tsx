import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLanguage } from '@/lib/i18n';
import type { DateTimePickerProps } from '@/lib/services/types';
import { useTheme } from '@/lib/theme';

import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date | undefined;
  timeZoneName: string;
}

/** Raises `value` to `minimumMs`, because the iOS picker displays the minimum without reporting a change. */
function buildPickerOptions({ mode, valueMs, minimumMs }: DateTimePickerProps): PickerOptions {
  return {
    mode,
    value: new Date(Math.max(valueMs, minimumMs ?? valueMs)),
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    timeZoneName: 'Asia/Shanghai',
  };
}

/** Opens the dialog once. The library's component resets the agent's selection whenever a callback changes. */
function AndroidPickerDialog(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const getOptions = useEffectEvent(() => buildPickerOptions(props));
  const closeDialog = useEffectEvent((date?: Date) => (date ? onConfirm(date.getTime()) : onCancel()));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPickerSheet(props: DateTimePickerProps): ReactNode {
  const { title, mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  const options = buildPickerOptions(props);
  const [value, setValue] = useState(options.value);

  return (
    <Sheet isOpen title={title} onClose={onCancel} isContentDraggable={false}>
      <Column align="center">
        <PlatformPicker
          {...options}
          value={value}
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

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPickerDialog {...props} /> : <IosPickerSheet {...props} />;
}
