import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getLeadStatus, LEAD_TTL_MS, type Lead } from '@/domain/leads/lead';
import { QUERIES } from '@/domain/leads/queries';
import type { QueryDefinition } from '@/domain/query';
import type { FieldValues } from '@/domain/record';

import { queryRecords } from '../core/queries';
import { addTimestamp } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent } from '../push/notifyAgent';
import { buildLeadReminder } from './leadNotifications';

const PAGE_SIZE = 100;

interface LeadUpdate {
  definition: QueryDefinition<'leads'>;
  cutoffMs: number;
  /** Must remove the lead from the results of `definition`. */
  changes: FieldValues;
  onUpdated?: (lead: Lead) => Promise<void>;
}

/** Each page is one transaction, so that a concurrent claim is not overwritten and no lead is updated twice. */
async function updateNewLeads(db: Firestore, { definition, cutoffMs, changes, onUpdated }: LeadUpdate): Promise<void> {
  let page: Lead[];
  do {
    page = await db.runTransaction(async (transaction) => {
      const leads = await queryRecords({ db, transaction }, definition, ['new', cutoffMs], PAGE_SIZE);
      for (const { id } of leads) transaction.update(db.doc(`leads/${id}`), changes);
      return leads;
    });
    if (onUpdated) await Promise.all(page.map(onUpdated));
  } while (page.length === PAGE_SIZE);
}

export function expireLeads({ db, getNowMs }: Dependencies): Promise<void> {
  return updateNewLeads(db, {
    definition: QUERIES.leadsPushedUntil,
    cutoffMs: getNowMs() - LEAD_TTL_MS,
    changes: addTimestamp({ status: 'expired' }),
  });
}

export function remindUnclaimedLeads(dependencies: Dependencies): Promise<void> {
  const nowMs = dependencies.getNowMs();
  return updateNewLeads(dependencies.db, {
    definition: QUERIES.leadsToRemind,
    cutoffMs: nowMs,
    changes: { remindAt: FieldValue.delete() },
    async onUpdated(lead) {
      if (getLeadStatus(lead, nowMs) !== 'new') return;
      await notifyAgent(
        dependencies,
        lead.agentId,
        buildLeadReminder({ kind: lead.kind, district: lead.intentDistrict }),
      );
    },
  });
}
