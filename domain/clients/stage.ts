import type { Client, ClientStage, FollowUp } from './client';

/** The follow-up types that count as contact with the client. */
export const CONTACT_TYPES: FollowUp['type'][] = ['call', 'chat', 'visit'];

/** An active client is still looking for a property. */
export function isClientActive({ stage }: Pick<Client, 'stage'>): boolean {
  return stage !== 'closed' && stage !== 'lost';
}

/** Only a contact that the client's record does not reflect yet moves a new client to contacted. */
export function getStageAfterContact(client: Pick<Client, 'stage' | 'lastContactAt'>, contactAt: number): ClientStage {
  return client.stage === 'new' && contactAt > (client.lastContactAt ?? 0) ? 'contacted' : client.stage;
}

export function getStageAfterBooking({ stage }: Pick<Client, 'stage'>): ClientStage {
  return stage === 'new' || stage === 'contacted' ? 'viewing' : stage;
}

/** Recognises the change that `getStageAfterContact` makes. A queued stage change overrides it without a conflict. */
export function isAutomaticStageChange(baseStage: unknown, serverStage: unknown): boolean {
  return baseStage === 'new' && serverStage === 'contacted';
}
