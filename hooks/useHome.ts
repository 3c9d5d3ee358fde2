import { useQueryClient } from '@tanstack/react-query';

import type { Client } from '@/domain/clients/client';
import { searchClients } from '@/domain/clients/search';
import type { Listing } from '@/domain/listings/listing';
import { searchListings } from '@/domain/listings/search';
import { sumCounters } from '@/domain/statistics/counters';
import { getShanghaiDay } from '@/domain/time';

import { useAccount } from './useAccount';
import { useUnreadChatCount } from './useChats';
import { useCurrentDailyStats } from './useDailyStats';
import { useNewLeads } from './useLeads';
import { useListings } from './useListings';
import { useToday } from './useNow';
import { useProfile } from './useProfile';
import { useRecords, type Resource } from './useRecords';
import { useBalanceFen } from './useWallet';

/** A figure is null until it is known. */
type TodayFigures = Record<'newLeadCount' | 'unreadChatCount' | 'spendFen' | 'balanceFen', number | null>;

export function useTodayFigures(): TodayFigures {
  const today = useToday();
  const leads = useNewLeads();
  const unreadChats = useUnreadChatCount();
  const stats = useCurrentDailyStats(1);
  const balanceFen = useBalanceFen();
  const todaysLeads = leads.data.filter(({ pushedAt }) => getShanghaiDay(pushedAt) === today);
  return {
    newLeadCount: leads.status === 'ready' ? todaysLeads.length : null,
    unreadChatCount: unreadChats.status === 'ready' ? unreadChats.data : null,
    spendFen: stats ? sumCounters(stats).spendFen : null,
    balanceFen: balanceFen ?? null,
  };
}

export type FirstStep = 'listing' | 'clients' | 'card';

interface FirstSteps {
  isDone: Record<FirstStep, boolean>;
  /** True until the agent has both a listing and a client. */
  isVisible: boolean;
  /** True while every figure on Home would be zero. */
  isAccountEmpty: boolean;
}

export function useFirstSteps(): FirstSteps {
  const { introduction, photoUrl } = useProfile();
  const listings = useRecords('listings');
  const clients = useRecords('clients');
  const resources = [listings, clients, useRecords('leads'), useRecords('chats')];
  const balanceFen = useBalanceFen();
  const isKnown = resources.every(({ status }) => status === 'ready');
  const isDone = {
    listing: listings.data.some(({ status }) => status !== 'draft'),
    clients: clients.data.length > 0,
    card: introduction !== '' || photoUrl !== null,
  };
  return {
    isDone,
    isVisible: isKnown && !(isDone.listing && isDone.clients),
    isAccountEmpty: isKnown && !balanceFen && resources.every(({ data }) => data.length === 0),
  };
}

export function useRefreshHome(): () => Promise<void> {
  const { mirrors } = useAccount();
  const queryClient = useQueryClient();
  return () => {
    for (const collection of ['leads', 'chats', 'wallets'] as const) mirrors.getView(collection).restartListeners();
    return queryClient.refetchQueries({ type: 'active' });
  };
}

export function useRecordSearch(query: string): Resource<(Listing | Client)[]> {
  const listings = useListings();
  const clients = useRecords('clients');
  const matches = query.trim() ? [...searchClients(clients.data, query), ...searchListings(listings.data, query)] : [];
  return { ...(listings.status === 'ready' ? clients : listings), data: matches };
}
