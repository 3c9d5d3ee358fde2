import { useState } from 'react';

import type { Client, ClientStage } from '@/domain/clients/client';
import { countClientsByStage, searchClients, sortClients, type ClientSortOrder } from '@/domain/clients/search';

export interface ClientFilter {
  query: string;
  stage: ClientStage | null;
  sortOrder: ClientSortOrder;
  results: Client[];
  /** These count the search results, whatever the selected stage. */
  totalCount: number;
  stageCounts: Record<ClientStage, number>;
  setQuery: (query: string) => void;
  setStage: (stage: ClientStage | null) => void;
  setSortOrder: (sortOrder: ClientSortOrder) => void;
}

export function useClientFilter(clients: Client[]): ClientFilter {
  const [query, setQuery] = useState('');
  const [stage, setStage] = useState<ClientStage | null>(null);
  const [sortOrder, setSortOrder] = useState<ClientSortOrder>('recentContact');
  const matches = searchClients(clients, query);

  return {
    query,
    stage,
    sortOrder,
    results: sortClients(stage ? matches.filter((client) => client.stage === stage) : matches, sortOrder),
    totalCount: matches.length,
    stageCounts: countClientsByStage(matches),
    setQuery,
    setStage,
    setSortOrder,
  };
}
