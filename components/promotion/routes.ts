import { router } from 'expo-router';

export function openPromotionSetup(listingId: string): void {
  router.push({ pathname: '/promotions/setup', params: { listingId } });
}

export function openTopUp(): void {
  router.push('/wallet/top-up');
}
