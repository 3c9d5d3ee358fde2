import { deleteClientContract } from '@/domain/clients/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { deleteClient } from './deleteClient';
import { processFollowUp } from './processFollowUp';

export function createClientFunctions({ buildCallable, buildTrigger }: FunctionBuilders): CloudFunctions {
  return {
    deleteClient: buildCallable(deleteClientContract, deleteClient),
    processFollowUp: buildTrigger('followUps', processFollowUp),
  };
}
