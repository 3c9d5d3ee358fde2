import { claimLeadContract, prospectSchema } from '@/domain/leads/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { claimLead } from './claimLead';
import { expireLeads, remindUnclaimedLeads } from './leadJobs';
import { receiveProspect } from './receiveProspect';

export function createLeadFunctions({ buildCallable, buildJob, buildWebhook }: FunctionBuilders): CloudFunctions {
  return {
    portalLeadWebhook: buildWebhook('portal', prospectSchema, receiveProspect),
    claimLead: buildCallable(claimLeadContract, claimLead),
    expireLeads: buildJob('0 * * * *', expireLeads),
    remindUnclaimedLeads: buildJob('* * * * *', remindUnclaimedLeads),
  };
}
