import type { Viewing } from './agenda/viewing';
import type { Agent } from './agents/agent';
import type { Call } from './calls/call';
import type { Chat, Message } from './chats/chat';
import type { Client, FollowUp } from './clients/client';
import type { Deal } from './deals/deal';
import type { Lead } from './leads/lead';
import type { Listing } from './listings/listing';
import type { Promotion } from './promotions/promotion';
import type { FieldValues } from './record';
import type { Alert } from './statistics/alert';
import type { DailyStats, ListingStats } from './statistics/counters';
import type { LiveSession } from './studio/liveSession';
import type { VrTour } from './studio/vrTour';
import type { ClickCharge, TopUp, Wallet } from './wallet/wallet';

/** The record type of each collection whose documents belong to an agent. */
export interface RecordTypes {
  agents: Agent;
  alerts: Alert;
  calls: Call;
  chats: Chat;
  clickCharges: ClickCharge;
  clients: Client;
  dailyStats: DailyStats;
  deals: Deal;
  followUps: FollowUp;
  leads: Lead;
  listings: Listing;
  listingStats: ListingStats;
  liveSessions: LiveSession;
  messages: Message;
  promotions: Promotion;
  topUps: TopUp;
  viewings: Viewing;
  vrTours: VrTour;
  wallets: Wallet;
}

export type CollectionName = keyof RecordTypes;

/** Collections that the phone holds whole. The others grow without bound and are read in pages. */
export const MIRRORED_COLLECTIONS = [
  'agents',
  'alerts',
  'calls',
  'chats',
  'clients',
  'deals',
  'followUps',
  'leads',
  'listings',
  'listingStats',
  'liveSessions',
  'promotions',
  'topUps',
  'viewings',
  'vrTours',
  'wallets',
] as const satisfies readonly CollectionName[];

export type MirroredCollection = (typeof MIRRORED_COLLECTIONS)[number];

const PARENTS: Partial<Record<CollectionName, { collection: CollectionName; idField: string }>> = {
  followUps: { collection: 'clients', idField: 'clientId' },
  messages: { collection: 'chats', idField: 'chatId' },
};

export function isMirrored(collection: CollectionName): collection is MirroredCollection {
  return MIRRORED_COLLECTIONS.some((name) => name === collection);
}

export function isSubcollection(collection: CollectionName): boolean {
  return collection in PARENTS;
}

/** Returns the document path. For a subcollection, `fields` must hold the parent's id. */
export function getRecordPath(collection: CollectionName, recordId: string, fields: FieldValues = {}): string {
  const parent = PARENTS[collection];
  if (!parent) return `${collection}/${recordId}`;
  const parentId = fields[parent.idField];
  if (typeof parentId !== 'string') throw new Error(`The path of ${collection}/${recordId} requires ${parent.idField}`);
  return `${parent.collection}/${parentId}/${collection}/${recordId}`;
}
