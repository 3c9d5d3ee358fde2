import { use, useSyncExternalStore } from 'react';

import { AccountContext } from '@/lib/stores/session';
import type { Account } from '@/lib/sync/account';

/** `connecting`: signed in, but this phone has never received the profile. */
type SessionStatus = 'loading' | 'signedOut' | 'connecting' | 'needsProfile' | 'ready';

function getSessionStatus(account: Account | null | undefined): SessionStatus {
  if (account === undefined) return 'loading';
  if (account === null) return 'signedOut';
  const { records, isLoaded, isConfirmed } = account.mirrors.getView('agents').store.getState();
  if (!isLoaded) return 'loading';
  if (records.length > 0) return 'ready';
  return isConfirmed ? 'needsProfile' : 'connecting';
}

export function useSessionStatus(): SessionStatus {
  const account = use(AccountContext);
  return useSyncExternalStore(
    (onChange) => account?.mirrors.getView('agents').store.subscribe(onChange) ?? (() => undefined),
    () => getSessionStatus(account),
  );
}
