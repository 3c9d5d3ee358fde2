import * as z from '@/vendor/zod';

import { invitationCodeSchema, nameSchema } from '../agents/contracts';
import { emptySchema, recordIdSchema } from '../schemas';
import { PERIOD_DAY_COUNTS } from '../statistics/period';
import { totalsSchema } from './totals';

export type StoreErrorCode = 'alreadyInStore' | 'managerOnly' | 'notStoreMember' | 'storeNeedsManager';

const memberSchema = z.object({ agentId: recordIdSchema });
const issuedInvitationSchema = z.object({ code: z.string(), expiresAt: z.number() });
export type IssuedInvitation = z.infer<typeof issuedInvitationSchema>;

export const joinStoreContract = {
  name: 'joinStore',
  inputSchema: z.object({ invitationCode: invitationCodeSchema }),
  resultSchema: emptySchema,
};

export const openStoreContract = {
  name: 'openStore',
  inputSchema: z.object({ storeName: nameSchema }),
  resultSchema: emptySchema,
};

export const leaveStoreContract = { name: 'leaveStore', inputSchema: emptySchema, resultSchema: emptySchema };

export const removeStoreMemberContract = {
  name: 'removeStoreMember',
  inputSchema: memberSchema,
  resultSchema: emptySchema,
};

export const transferManagerRoleContract = {
  name: 'transferManagerRole',
  inputSchema: memberSchema,
  resultSchema: emptySchema,
};

export const issueInvitationContract = {
  name: 'issueInvitation',
  /** Naming the code to revoke makes a repeated call return the same replacement. */
  inputSchema: z.object({ revokedCode: z.nullish(invitationCodeSchema) }),
  resultSchema: issuedInvitationSchema,
};

export const getStoreTotalsContract = {
  name: 'getStoreTotals',
  inputSchema: z.object({ period: z.literal([...PERIOD_DAY_COUNTS, 'all']) }),
  resultSchema: z.object({ totalsByAgentId: z.record(z.string(), totalsSchema) }),
};

export type TotalsPeriod = z.infer<typeof getStoreTotalsContract.inputSchema>['period'];
