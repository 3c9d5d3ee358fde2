import type { Viewing } from '../agenda/viewing';
import type { FollowUp } from './client';

type TimelineEntry = { id: string; at: number } & ({ viewing: Viewing } | { followUp: FollowUp });

/** Lists a client's viewings and follow-ups, latest first. A viewing stands in for the visit that it logged. */
export function listTimelineEntries(clientId: string, followUps: FollowUp[], viewings: Viewing[]): TimelineEntry[] {
  const entriesById = new Map<string, TimelineEntry>();
  for (const followUp of followUps) {
    if (followUp.clientId === clientId) entriesById.set(followUp.id, { id: followUp.id, at: followUp.at, followUp });
  }
  for (const viewing of viewings) {
    if (viewing.clientId === clientId) entriesById.set(viewing.id, { id: viewing.id, at: viewing.startAt, viewing });
  }
  return [...entriesById.values()].sort((left, right) => right.at - left.at);
}
