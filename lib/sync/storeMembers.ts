import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Agent } from '@/domain/agents/agent';
import { QUERIES } from '@/domain/agents/queries';

import type { Firebase } from '../api/firebase';
import { watchDocuments } from '../api/queries';
import { RESTART_DELAY_MS } from './mirror';
import type { MirrorRegistry } from './mirrorRegistry';

/** Whose records a screen shows. Only a manager can select more than their own. */
export type Scope = { kind: 'own' } | { kind: 'agent'; agentId: string } | { kind: 'store' };

export const OWN_SCOPE: Scope = { kind: 'own' };

interface MembersState {
  /** The store's agents, the manager included. Empty for anyone but a manager. */
  members: Agent[];
  /** The selection of the store filter, shared by every screen. */
  scope: Scope;
}

/** Follows a manager's store, and drops another agent's records as soon as the access to them ends. */
export class StoreMembers {
  readonly store: StoreApi<MembersState> = createStore<MembersState>(() => ({ members: [], scope: OWN_SCOPE }));
  private managedStoreId: string | null = null;
  private stopListener?: () => void;

  constructor(
    private readonly firebase: Firebase,
    private readonly mirrors: MirrorRegistry,
    private readonly agentId: string,
    private readonly restartDelayMs = RESTART_DELAY_MS,
  ) {}

  setManagedStore(storeId: string | null): void {
    if (storeId === this.managedStoreId) return;
    this.managedStoreId = storeId;
    this.stopListener?.();
    this.setMembers([]);
    if (storeId) this.watchMembers(storeId);
  }

  /** Ends a filter on one colleague, which would hide the manager's own records. */
  includeOwnRecords(): void {
    if (this.store.getState().scope.kind === 'agent') this.store.setState({ scope: OWN_SCOPE });
  }

  private watchMembers(storeId: string): void {
    const membersById = new Map<string, Agent>();
    this.stopListener = watchDocuments<Agent>(
      this.firebase,
      { definition: QUERIES.storeMembers, values: [storeId] },
      ({ changedItems, removedIds, isFromServer }) => {
        for (const memberId of removedIds) membersById.delete(memberId);
        for (const member of changedItems) membersById.set(member.id, member);
        // The first cached result holds only the manager, who would pass for the store's last member.
        if (!isFromServer) return;
        this.setMembers([...membersById.values()].sort((left, right) => left.createdAt - right.createdAt));
      },
      () => {
        const timer = setTimeout(() => this.watchMembers(storeId), this.restartDelayMs);
        this.stopListener = () => clearTimeout(timer);
        this.setMembers([]);
        // A denial means that the role has changed, and it can arrive without the changed profile.
        this.mirrors.getMirror('agents').restartListener();
      },
    );
  }

  private setMembers(members: Agent[]): void {
    const memberIds = members.map(({ id }) => id);
    const { scope } = this.store.getState();
    const isScopeReadable = scope.kind === 'agent' ? memberIds.includes(scope.agentId) : members.length > 1;
    this.mirrors.retainAgents([this.agentId, ...memberIds]);
    this.store.setState({ members, scope: isScopeReadable ? scope : OWN_SCOPE });
  }
}
