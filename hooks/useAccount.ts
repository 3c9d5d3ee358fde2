import { use } from 'react';

import { AccountContext } from '@/lib/stores/session';
import type { Account } from '@/lib/sync/account';

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
