import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/lib/stores/preferences';

import { RowGroup } from '../ui/Card';
import type { Option } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value>({ icon, ...choice }: PreferenceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow icon={icon} title={choice.title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const systemOption = { value: 'system', label: t('account.settings.system') } as const;

  return (
    <RowGroup>
      <PreferenceRow
        icon="languages"
        title={t('account.settings.language')}
        options={[
          systemOption,
          { value: 'zh', label: t('common.languages.zh') },
          { value: 'en', label: t('common.languages.en') },
        ]}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <PreferenceRow
        icon="moon"
        title={t('account.settings.theme')}
        options={[
          systemOption,
          { value: 'light', label: t('account.settings.light') },
          { value: 'dark', label: t('account.settings.dark') },
        ]}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </RowGroup>
  );
}
