import { setContactPhoneContract } from '@/domain/contacts/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { setContactPhone } from './setContactPhone';

export function createContactFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return { setContactPhone: buildCallable(setContactPhoneContract, setContactPhone) };
}
