import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { listReminders, type AgendaItem } from '@/domain/agenda/agenda';
import type { Language } from '@/domain/language';
import { formatAgendaTitle } from '@/lib/format/client';
import { formatDayAndTime, formatRelativeDay } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';
import type { Reminder } from '@/lib/services/types';

import { getAgendaItemUrl, useAgendaItems } from './useAgenda';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

function buildReminder(item: AgendaItem, remindAt: number, language: Language): Reminder {
  const formatTime = item.kind === 'deal' ? formatRelativeDay : formatDayAndTime;
  return {
    id: item.id,
    title: formatAgendaTitle(item, language),
    body: formatTime(item.at, remindAt, language),
    url: getAgendaItemUrl(item),
    at: remindAt,
  };
}

/** Keeps the phone's scheduled notifications equal to the agent's own agenda. */
export function useAgendaReminders(): void {
  const { notifications } = useServices();
  const language = useLanguage();
  const nowMs = useNow();
  const agenda = useAgendaItems();
  const isMuted = useProfile().mutedNotifications.includes('agenda');
  const isLoading = agenda.status === 'loading';
  const reminders = listReminders(isMuted ? [] : agenda.data, nowMs).map(({ item, remindAt }) =>
    buildReminder(item, remindAt, language),
  );
  const remindersKey = JSON.stringify(reminders);
  // Mutations of one scope run in sequence, so an older list cannot overwrite a newer one.
  const { mutate: setReminders } = useMutation({
    mutationFn: (newReminders: Reminder[]) => notifications.setReminders(newReminders),
    scope: { id: 'agendaReminders' },
    networkMode: 'always',
  });
  const scheduleReminders = useEffectEvent(() => setReminders(reminders));

  useEffect(() => {
    if (isLoading) return;
    scheduleReminders();
    // Scheduling can fail without the permission, which the agent grants outside the app.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && scheduleReminders());
    return () => subscription.remove();
  }, [isLoading, remindersKey]);
}
