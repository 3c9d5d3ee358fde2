import { hashId } from '../core/hash';

/** One server-only document per prospect. It deduplicates deliveries and decides which agent wins. */
export interface LeadClaim {
  /** Every agent's copy of the lead. */
  leadIds: string[];
  winningLeadId: string | null;
  /** Moves to the client on the claim, as does `phone`. */
  displayName: string | null;
  phone: string | null;
}

export function getLeadClaimPath(portalLeadId: string): string {
  return `leadClaims/${hashId(portalLeadId)}`;
}

export function getLeadId(portalLeadId: string, agentId: string): string {
  return hashId(portalLeadId, agentId);
}
