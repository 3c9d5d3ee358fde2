import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useDeviceTokenRevocation } from '@/hooks/usePushNotifications';
import { endAuthSession, watchUid } from '@/lib/api/auth';
import { i18n } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';
import { buildPersistOptions, createQueryClient } from '@/lib/stores/queryCache';
import { AccountContext } from '@/lib/stores/session';
import { Account } from '@/lib/sync/account';

import { showToast } from '../ui/Toast';

/** Opens an `Account` for whoever is signed in, and keeps the query cache to that account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>();
  useDeviceTokenRevocation(account);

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

  useEffect(
    () =>
      account?.mirrors.getView('agents').store.subscribe((profiles, previousProfiles) => {
        const isAccountDeleted = previousProfiles.records.length > 0 && profiles.records.length === 0;
        if (!isAccountDeleted) return;
        showToast(i18n.t('account.deletion.done'));
        void services.notifications.setReminders([]);
        void account.eraseDeviceData().finally(() => endAuthSession(services.firebase));
      }),
    [account, services],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
