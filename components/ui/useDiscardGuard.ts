import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './SheetProvider';

/** Asks before the agent leaves a form with unsaved changes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: t('common.discardChanges'),
        message: t('common.discardChangesMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
