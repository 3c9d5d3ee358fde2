import { openAuthSessionAsync } from 'expo-web-browser';

import { buildPaymentReturnUrl } from '@/domain/wallet/contracts';

/**
 * Opens the gateway's page in an in-app browser, which closes on the return deep link. The session's result is ignored,
 * because only `paymentWebhook` decides the status.
 */
export async function openPaymentPage(topUpId: string, paymentUrl: string): Promise<void> {
  // An ephemeral session skips the iOS dialog that asks whether the app may use the site to sign in.
  await openAuthSessionAsync(paymentUrl, buildPaymentReturnUrl(topUpId), { preferEphemeralSession: true });
}
