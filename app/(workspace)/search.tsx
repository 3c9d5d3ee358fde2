import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultRow } from '@/components/home/SearchResultRow';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { NoResults, StateMessage } from '@/components/ui/StateMessage';
import { SearchField } from '@/components/ui/TextField';
import type { Client } from '@/domain/clients/client';
import type { Listing } from '@/domain/listings/listing';
import { useRecordSearch } from '@/hooks/useHome';

function renderResult({ item }: { item: Listing | Client }): ReactElement {
  return <SearchResultRow record={item} />;
}

export default function RecordSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useRecordSearch(query);
  const prompt = (
    <StateMessage icon="search" title={t('home.search.promptTitle')} message={t('home.search.promptMessage')} />
  );

  return (
    <Screen
      title={t('common.search')}
      toolbar={
        <SearchField autoFocus value={query} onChangeText={setQuery} placeholder={t('home.search.placeholder')} />
      }
    >
      <ResourceList
        resource={results}
        renderItem={renderResult}
        emptyState={query.trim() ? <NoResults onClear={() => setQuery('')} /> : prompt}
      />
    </Screen>
  );
}
