import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { watchUid } from '@/lib/api/auth';
import { useServices } from '@/lib/services/context';
import { buildPersistOptions, createQueryClient } from '@/lib/stores/queryCache';
import { AccountContext } from '@/lib/stores/session';
import { Account } from '@/lib/sync/account';

/** Opens an `Account` for whoever is signed in, and keeps the query cache to that account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    const dependencies = { ...services, keyValueStorage: AsyncStorage, generateId: randomUUID };
    return watchUid(services.firebase, (uid) => setAccount(uid ? new Account(uid, dependencies) : null));
  }, [services]);

  useEffect(() => {
    if (!account) return;
    const [stopPersisting] = persistQueryClient({ queryClient, ...buildPersistOptions(account.storage) });
    const stopWatchingConnection = account.connection.store.subscribe(({ status }) =>
      onlineManager.setOnline(status === 'online'),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopPersisting();
      stopWatchingConnection();
      appStateSubscription.remove();
      queryClient.clear();
      account.close();
    };
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
