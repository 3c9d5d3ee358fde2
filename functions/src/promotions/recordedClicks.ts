import { GrpcStatus } from 'firebase-admin/firestore';

import type { Click } from '@/domain/promotions/contracts';
import { MINUTE_MS } from '@/domain/time';

const MAX_CLICK_ID_COUNT = 100_000;
const CONFLICT_MEMORY_MS = 10 * MINUTE_MS;

/**
 * The clicks that this instance knows to be recorded. A commit can assume that any other click is new and save its read,
 * because creating an existing charge fails the whole commit.
 */
export class RecordedClicks {
  private readonly clickIds = new Set<string>();
  private lastConflictMs = -Infinity;

  constructor(private readonly getNowMs: () => number) {}

  omitRecorded(clicks: Click[]): Click[] {
    return clicks.filter(({ portalClickId }) => !this.clickIds.has(portalClickId));
  }

  addClicks(clicks: Click[]): void {
    if (this.clickIds.size > MAX_CLICK_ID_COUNT) this.clickIds.clear();
    for (const { portalClickId } of clicks) this.clickIds.add(portalClickId);
  }

  noteCommitError(error: { code?: unknown }): void {
    if (error.code === GrpcStatus.ALREADY_EXISTS) this.lastConflictMs = this.getNowMs();
  }

  /** True while duplicates of other instances' clicks arrive, when a read costs less than a failed commit. */
  shouldReadCharges(): boolean {
    return this.getNowMs() - this.lastConflictMs < CONFLICT_MEMORY_MS;
  }
}
