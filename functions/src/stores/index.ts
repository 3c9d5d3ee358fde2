import {
  getStoreTotalsContract,
  issueInvitationContract,
  joinStoreContract,
  leaveStoreContract,
  openStoreContract,
  removeStoreMemberContract,
  transferManagerRoleContract,
} from '@/domain/stores/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { joinStore, leaveStore, openStore, removeStoreMember, transferManagerRole } from './changeMembership';
import { getStoreTotals } from './getStoreTotals';
import { issueInvitation } from './invitations';

export function createStoreFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    joinStore: buildCallable(joinStoreContract, joinStore),
    openStore: buildCallable(openStoreContract, openStore),
    leaveStore: buildCallable(leaveStoreContract, (dependencies, _input, agent) => leaveStore(dependencies, agent)),
    removeStoreMember: buildCallable(removeStoreMemberContract, removeStoreMember),
    transferManagerRole: buildCallable(transferManagerRoleContract, transferManagerRole),
    issueInvitation: buildCallable(issueInvitationContract, issueInvitation),
    getStoreTotals: buildCallable(getStoreTotalsContract, getStoreTotals),
  };
}
