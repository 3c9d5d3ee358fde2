import { useTranslation } from 'react-i18next';

import { useSetListingStatus } from '@/hooks/useListings';
import { playSuccessHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';

import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';

type ListingActions = Record<'pauseListing' | 'republishListing' | 'markTraded' | 'deleteListing', () => Promise<void>>;

/** Returns the status changes of a listing, each with its confirmation and feedback. All of them work offline. */
export function useListingActions(listingId: string): ListingActions {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const setStatus = useSetListingStatus(listingId);

  function confirmStatus(status: 'traded' | 'removed'): Promise<boolean> {
    return confirmAction({
      title: t(`listings.confirm.${status}.title`),
      message: t(`listings.confirm.${status}.message`),
      confirmLabel: t(`listings.actions.${status}`),
      isDestructive: status === 'removed',
    });
  }

  return {
    async pauseListing() {
      await setStatus('paused');
      showToast(t('listings.results.paused'), { label: t('common.undo'), onPress: () => setStatus('published') });
    },
    async republishListing() {
      await setStatus('published');
      playSuccessHaptic();
      showToast(t('listings.results.published'));
    },
    async markTraded() {
      if (!(await confirmStatus('traded'))) return;
      await setStatus('traded');
      playSuccessHaptic();
      showToast(t('listings.results.traded'));
    },
    async deleteListing() {
      if (!(await confirmStatus('removed'))) return;
      await setStatus('removed');
      goBack();
      showToast(t('listings.results.removed'));
    },
  };
}
