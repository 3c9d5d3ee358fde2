import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../ui/OptionSheet';

interface LeaveGuardProps {
  hasChanges: boolean;
  isSubmitted: boolean;
  /** Called once `isSubmitted` has lifted the guard, so that it can navigate. */
  onSubmitted: () => void;
  onDiscard: () => Promise<void>;
}

/** Asks whether to keep or discard the autosaved changes when the agent leaves without saving. */
export function LeaveGuard({ hasChanges, isSubmitted, onSubmitted, onDiscard }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const reportSubmission = useEffectEvent(onSubmitted);

  usePreventRemove(hasChanges && !isSubmitted, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSubmitted) reportSubmission();
  }, [isSubmitted]);

  function leaveScreen(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ActionSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('listingEditor.leave.title')}
      actions={[
        {
          icon: 'history',
          label: t('listingEditor.leave.keep'),
          description: t('listingEditor.leave.keepHint'),
          onPress: leaveScreen,
        },
        {
          icon: 'trash2',
          label: t('common.discard'),
          description: t('listingEditor.leave.discardHint'),
          isDestructive: true,
          onPress: () => onDiscard().then(leaveScreen),
        },
      ]}
    />
  );
}
