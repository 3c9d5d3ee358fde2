import { createContext } from 'react';

import type { Account } from '../sync/account';

/** Undefined until the stored session has been read, and null when nobody is signed in. */
export const AccountContext = createContext<Account | null | undefined>(undefined);
