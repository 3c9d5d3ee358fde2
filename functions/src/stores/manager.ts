import type { Agent } from '@/domain/agents/agent';
import { AppError } from '@/domain/errors';

import { requireOwnRecord, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';

/** Rereads the caller inside the transaction, so that a concurrent change of role or store cannot be missed. */
export function runAgentTransaction<Result>(
  { db }: Pick<Dependencies, 'db'>,
  { id }: Pick<Agent, 'id'>,
  applyChanges: (context: TransactionContext, agent: Agent) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    return applyChanges(context, await requireOwnRecord(context, 'agents', id, id));
  });
}

export function requireManagedStoreId({ id, role, storeId }: Agent): string {
  if (role !== 'manager' || !storeId) throw new AppError('managerOnly', `agent (${id}) manages no store`);
  return storeId;
}
