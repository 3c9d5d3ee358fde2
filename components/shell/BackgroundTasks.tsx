import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAgendaReminders } from '@/hooks/useAgendaReminders';
import { useThreadCacheCleanup } from '@/hooks/useChatThread';
import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useScopedQueryEviction } from '@/hooks/useScopedQueries';
import { useLanguage } from '@/lib/i18n';

import { showErrorToast } from '../ui/Toast';

/** Writes when this phone's language changes, not when the profile does, so that two phones do not overwrite each other. */
function usePushLanguage(): void {
  const { writer, mirrors } = useAccount();
  const language = useLanguage();

  useEffect(() => {
    const [profile] = mirrors.getView('agents').store.getState().records;
    if (profile) writer.updateRecord('agents', profile, { language }).catch(showErrorToast);
  }, [writer, mirrors, language]);
}

/** Runs the effects that last as long as the agent is signed in. */
export function BackgroundTasks(): null {
  usePushLanguage();
  usePushNotifications();
  useAgendaReminders();
  useThreadCacheCleanup();
  useScopedQueryEviction();
  return null;
}
