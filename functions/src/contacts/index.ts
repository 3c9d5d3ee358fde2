import { findClientByPhoneContract, setContactPhoneContract } from '@/domain/contacts/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { assertAssignedPhone, findClientByPhone } from './phones';
import { setContactPhone } from './setContactPhone';

export function createContactFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    setContactPhone: buildCallable(setContactPhoneContract, setContactPhone),
    findClientByPhone: buildCallable(findClientByPhoneContract, async ({ db }, { phone }, agent) => {
      assertAssignedPhone(phone);
      return { clientId: (await findClientByPhone({ db }, agent.id, phone))?.id ?? null };
    }),
  };
}
