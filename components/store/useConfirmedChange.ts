import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';

type ConfirmChange = (
  change: 'remove' | 'transfer' | 'leave' | 'close',
  /** The member's or the store's name. */
  name: string,
  applyChange: () => Promise<unknown>,
) => Promise<void>;

/** Returns a function that names the consequence of a membership change, applies it when confirmed, and reports it. */
export function useConfirmedChange(): ConfirmChange {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return async (change, name, applyChange) => {
    const isConfirmed = await confirmAction({
      title: t(`store.${change}.title`, { name }),
      message: t(`store.${change}.message`),
      confirmLabel: t(`store.${change}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await applyChange();
    showToast(t(`store.${change}.done`, { name }));
  };
}
