import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaList } from '@/components/agenda/AgendaList';
import { useScopeFilterRow } from '@/components/store/ScopeFilter';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export default function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeFilterRow = useScopeFilterRow();

  return (
    <Screen
      title={t('agenda.title')}
      actions={
        <IconButton
          icon="calendarPlus"
          variant="plain"
          label={t('agenda.viewing.book')}
          onPress={() => router.push('/agenda/viewing')}
        />
      }
      toolbar={scopeFilterRow}
    >
      <AgendaList />
    </Screen>
  );
}
