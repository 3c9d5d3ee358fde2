import type { Client } from '../clients/client';
import type { Deal } from '../deals/deal';
import { listOpenDealDates, type DealDate } from '../deals/dealDates';
import { addDays, getDayStartMs, getShanghaiDay, HOUR_MS, MINUTE_MS, type Day } from '../time';
import { getViewingEndMs, listOverlappingViewings, type Viewing } from './viewing';

/** iOS keeps only this many scheduled notifications per app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_ADVANCE_MS = { viewing: 30 * MINUTE_MS, followUp: 10 * MINUTE_MS };
const DEAL_REMINDER_HOUR = 9;
const DEFAULT_APPOINTMENT_HOUR = 10;

/** For a deal date, which has no time, `at` is the start of its day. */
export type AgendaItem = { id: string; agentId: string; at: number } & (
  | { kind: 'viewing'; client: Client; viewing: Viewing; hasOverlap: boolean }
  | { kind: 'followUp'; client: Client }
  | { kind: 'deal'; client: Client | undefined; deal: Deal; date: DealDate }
);

interface AgendaSources {
  clients: Client[];
  viewings: Viewing[];
  deals: Deal[];
}

interface AgendaSection {
  /** Null for the section of overdue items. */
  day: Day | null;
  items: AgendaItem[];
}

/** Returns the time that is suggested for a follow-up or a viewing `dayCount` days after `today`. */
export function getDefaultAppointmentMs(today: Day, dayCount: number): number {
  return getDayStartMs(addDays(today, dayCount)) + DEFAULT_APPOINTMENT_HOUR * HOUR_MS;
}

/** Lists everything that is still to do, earliest first. */
export function listAgendaItems({ clients, viewings, deals }: AgendaSources, today: Day): AgendaItem[] {
  const clientsById = new Map(clients.map((client) => [client.id, client]));
  const scheduledViewings = viewings.filter(
    ({ status, clientId }) => status === 'scheduled' && clientsById.has(clientId),
  );
  const items: AgendaItem[] = [];

  for (const client of clients) {
    const { id, agentId, nextFollowUpAt } = client;
    if (nextFollowUpAt) items.push({ kind: 'followUp', id: `followUp-${id}`, agentId, at: nextFollowUpAt, client });
  }
  for (const viewing of scheduledViewings) {
    const { id, agentId, startAt, clientId } = viewing;
    const client = clientsById.get(clientId);
    const hasOverlap = listOverlappingViewings(viewing, scheduledViewings).length > 0;
    if (client) items.push({ kind: 'viewing', id: `viewing-${id}`, agentId, at: startAt, client, viewing, hasOverlap });
  }
  for (const deal of deals) {
    const client = clientsById.get(deal.clientId ?? '');
    for (const date of listOpenDealDates(deal, today)) {
      const id = `deal-${deal.id}-${date.kind}`;
      items.push({ kind: 'deal', id, agentId: deal.agentId, at: getDayStartMs(date.day), client, deal, date });
    }
  }
  return items.sort((left, right) => left.at - right.at);
}

/** A viewing is overdue once it has ended without a result. Other items are overdue from the next day. */
export function isOverdue(item: AgendaItem, nowMs: number): boolean {
  if (item.kind === 'viewing') return getViewingEndMs(item.viewing) <= nowMs;
  return getShanghaiDay(item.at) < getShanghaiDay(nowMs);
}

/** Groups sorted `items` into the overdue ones, then one section per day. */
export function groupAgendaItems(items: AgendaItem[], nowMs: number): AgendaSection[] {
  const sectionsByDay = new Map<Day | null, AgendaSection>([[null, { day: null, items: [] }]]);
  for (const item of items) {
    const day = isOverdue(item, nowMs) ? null : getShanghaiDay(item.at);
    const section = sectionsByDay.get(day) ?? { day, items: [] };
    section.items.push(item);
    sectionsByDay.set(day, section);
  }
  return [...sectionsByDay.values()].filter((section) => section.items.length > 0);
}

/** Orders `items` for Home. Today's come before overdue ones, so that a backlog cannot hide an appointment. */
export function prioritizeAgendaItems(items: AgendaItem[], nowMs: number): AgendaItem[] {
  const today = getShanghaiDay(nowMs);
  return groupAgendaItems(items, nowMs)
    .sort((left, right) => Number(right.day === today) - Number(left.day === today))
    .flatMap((section) => section.items);
}

function getReminderMs(item: AgendaItem): number {
  if (item.kind === 'deal') return getDayStartMs(item.date.reminderDay) + DEAL_REMINDER_HOUR * HOUR_MS;
  return item.at - REMINDER_ADVANCE_MS[item.kind];
}

/** Lists the next `MAX_REMINDER_COUNT` reminders, earliest first. */
export function listReminders(items: AgendaItem[], nowMs: number): { item: AgendaItem; remindAt: number }[] {
  return items
    .map((item) => ({ item, remindAt: getReminderMs(item) }))
    .filter(({ remindAt }) => remindAt > nowMs)
    .sort((left, right) => left.remindAt - right.remindAt)
    .slice(0, MAX_REMINDER_COUNT);
}
