import { renderHook, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { useDeviceTokenRevocation } from '@/hooks/usePushNotifications';
import { ServicesContext } from '@/lib/services/context';

test('revokes again after a session that began during the previous revocation', async () => {
  let finishRevocation;
  const revokeDeviceToken = jest.fn(() => new Promise((resolve) => (finishRevocation = resolve)));
  const services = { network: createStore(() => ({ isOnline: true })), notifications: { revokeDeviceToken } };
  const { rerender } = renderHook(({ account }) => useDeviceTokenRevocation(account), {
    initialProps: { account: { agentId: 'first' } },
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  rerender({ account: null });
  await waitFor(() => expect(revokeDeviceToken).toHaveBeenCalledTimes(1));
  rerender({ account: { agentId: 'second' } });
  finishRevocation();
  await new Promise(setImmediate);

  rerender({ account: null });

  await waitFor(() => expect(revokeDeviceToken).toHaveBeenCalledTimes(2));
});
