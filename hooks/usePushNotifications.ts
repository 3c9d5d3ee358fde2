export function usePushNotifications(): void {}

/** Returns a function to call when pushes first become useful. It asks for the permission once, with the reason. */
export function useOfferPushPermission(): () => Promise<void> {
  return async () => undefined;
}
