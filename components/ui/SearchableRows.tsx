import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from './Layout';
import { NoResults } from './StateMessage';
import { Text } from './Text';
import { SearchField } from './TextField';

const MAX_ROW_COUNT = 40;

interface SearchableRowsProps<Item> {
  placeholder: string;
  searchItems: (query: string) => Item[];
  /** The returned element needs a key. */
  renderRow: (item: Item) => ReactElement;
  /** Replaces the rows until the agent types a query. */
  suggestions?: ReactElement;
}

/** The content of a picker sheet: a search field above the first `MAX_ROW_COUNT` matches. */
export function SearchableRows<Item>({
  placeholder,
  searchItems,
  renderRow,
  suggestions,
}: SearchableRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSuggesting = suggestions !== undefined && query.trim() === '';
  const matches = isSuggesting ? [] : searchItems(query);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} />
      {isSuggesting ? suggestions : matches.length === 0 && <NoResults onClear={() => setQuery('')} />}
      <Column>{matches.slice(0, MAX_ROW_COUNT).map(renderRow)}</Column>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="tertiary" align="center">
          {t('common.searchForMore', { hiddenCount: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
