import { isPlausiblePhone, maskPhone, normalizePhone } from '../phone';
import { createSearch } from '../text';
import type { Client, ClientStage } from './client';

export const CLIENT_SORT_ORDERS = ['recentContact', 'oldestContact', 'recentlyAdded'] as const;
export type ClientSortOrder = (typeof CLIENT_SORT_ORDERS)[number];

/** A client who was never contacted is sorted by the time of creation. */
const SORT_KEYS: Record<ClientSortOrder, (client: Client) => number> = {
  recentContact: (client) => -(client.lastContactAt ?? client.createdAt),
  oldestContact: (client) => client.lastContactAt ?? client.createdAt,
  recentlyAdded: (client) => -client.createdAt,
};

const searchText = createSearch<Client>(({ name, phoneMasked, notes }) => [name, phoneMasked, notes]);

/** Searches names, masked numbers and notes. A whole phone number is compared in its masked form. */
export function searchClients(clients: Client[], query: string): Client[] {
  const phone = normalizePhone(query);
  if (!isPlausiblePhone(phone)) return searchText(clients, query);
  const matches = new Set([...searchText(clients, maskPhone(phone)), ...searchText(clients, query)]);
  return clients.filter((client) => matches.has(client));
}

export function sortClients(clients: Client[], sortOrder: ClientSortOrder): Client[] {
  const getSortKey = SORT_KEYS[sortOrder];
  return [...clients].sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function countClientsByStage(clients: Client[]): Record<ClientStage, number> {
  const counts = { new: 0, contacted: 0, viewing: 0, negotiating: 0, closed: 0, lost: 0 };
  for (const { stage } of clients) counts[stage] += 1;
  return counts;
}
