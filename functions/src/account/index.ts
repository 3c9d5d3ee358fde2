import { deleteAccountContract, requestDeletionCodeContract, retryCardSyncContract } from '@/domain/account/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { syncToPortal } from '../portal/portalSync';
import { cardPortalTarget } from './cardPortalTarget';
import { deleteAccount, requestDeletionCode, resumeAccountDeletions } from './deleteAccount';
import { processAgent } from './processAgent';

export function createAccountFunctions({ buildCallable, buildJob, buildTrigger }: FunctionBuilders): CloudFunctions {
  return {
    processAgent: buildTrigger('agents', processAgent),
    retryCardSync: buildCallable(retryCardSyncContract, (dependencies, _input, agent) =>
      syncToPortal(dependencies, cardPortalTarget, dependencies.db.doc(`agents/${agent.id}`), { isRetry: true }),
    ),
    requestDeletionCode: buildCallable(requestDeletionCodeContract, requestDeletionCode),
    deleteAccount: buildCallable(deleteAccountContract, deleteAccount, { timeoutSeconds: 540 }),
    resumeAccountDeletions: buildJob('*/15 * * * *', resumeAccountDeletions),
  };
}
