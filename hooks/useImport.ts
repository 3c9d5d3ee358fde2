import { useState } from 'react';

import type { AppError } from '@/domain/errors';
import {
  importRecordsContract,
  previewImportContract,
  type ImportPreview,
  type ImportRequest,
} from '@/domain/spreadsheets/contracts';
import { MINUTE_MS } from '@/domain/time';
import { playSuccessHaptic } from '@/lib/haptics';

import { useCallable } from './useCallable';
import { useRecords } from './useRecords';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** A request and the server's preview of it. */
export interface ImportPlan {
  request: ImportRequest;
  preview: ImportPreview;
}

export interface ImportFlow {
  plan: ImportPlan | null;
  isPreviewing: boolean;
  status: 'idle' | 'pending' | 'error' | 'success';
  error: AppError | null;
  /** A failure rejects and leaves the previous plan in place. */
  loadPreview: (request: ImportRequest) => Promise<void>;
  startImport: () => void;
  resetFlow: () => void;
}

export function useImportFlow(): ImportFlow {
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const previewCall = useCallable(previewImportContract, REQUEST_TIMEOUT_MS);
  const importCall = useCallable(importRecordsContract, REQUEST_TIMEOUT_MS);

  return {
    plan,
    isPreviewing: previewCall.isPending,
    status: importCall.status,
    error: importCall.error,
    loadPreview: async (request) => setPlan({ request, preview: await previewCall.mutateAsync(request) }),
    startImport: () => plan && importCall.mutate(plan.request, { onSuccess: playSuccessHaptic }),
    resetFlow() {
      importCall.reset();
      setPlan(null);
    },
  };
}

/** Counts the plan's records that have reached the mirror, which is the import's progress. */
export function useImportedCount({ request, preview }: ImportPlan): number {
  const plannedIds = new Set(preview.rows.map(({ recordId }) => recordId));
  return useRecords(request.recordType).data.filter(({ id }) => plannedIds.has(id)).length;
}
