import { randomUUID } from 'expo-crypto';

import { listAgendaItems, type AgendaItem } from '@/domain/agenda/agenda';
import type { Viewing } from '@/domain/agenda/viewing';
import type { Client } from '@/domain/clients/client';
import { getStageAfterBooking } from '@/domain/clients/stage';
import type { RecordContent } from '@/domain/record';
import type { Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';
import { useToday } from './useNow';
import { useRecords, type Resource } from './useRecords';

export function useAgendaItems(scope?: Scope): Resource<AgendaItem[]> {
  const clients = useRecords('clients', scope);
  const viewings = useRecords('viewings', scope);
  const deals = useRecords('deals', scope);
  const today = useToday();
  const sources = [clients, viewings, deals];

  return {
    data: listAgendaItems({ clients: clients.data, viewings: viewings.data, deals: deals.data }, today),
    status: sources.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    refresh: () => Promise.all(sources.map(({ refresh }) => refresh())),
  };
}

export function getAgendaItemUrl(item: AgendaItem): string {
  if (item.kind === 'viewing') return `/agenda/viewing?id=${item.viewing.id}`;
  return item.kind === 'deal' ? `/deals/${item.deal.id}` : `/clients/${item.client.id}`;
}

/**
 * Booking moves the client to the viewing stage. Completing logs a visit that has the viewing's id, and moves a
 * future start to the present.
 */
export function useSaveViewing(
  baseViewing: Viewing | undefined,
): (content: RecordContent<Viewing>, client: Client) => Promise<void> {
  const { writer } = useAccount();

  return async (content, client) => {
    if (!baseViewing) {
      await writer.createRecord('viewings', randomUUID(), content);
      await writer.updateRecord('clients', client, { stage: getStageAfterBooking(client) });
      return;
    }
    const isCompleting = content.status === 'done' && baseViewing.status !== 'done';
    const startAt = isCompleting ? Math.min(content.startAt, Date.now()) : content.startAt;
    await writer.updateRecord('viewings', baseViewing, { ...content, startAt });
    if (isCompleting) {
      await writer.createRecord('followUps', baseViewing.id, {
        clientId: client.id,
        type: 'visit',
        at: startAt,
        text: '',
        durationSec: null,
      });
    }
  };
}
