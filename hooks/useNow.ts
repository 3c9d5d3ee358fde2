import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getShanghaiDay, SECOND_MS, type Day } from '@/domain/time';

/** Returns the time, updated every `intervalMs` and on return from the background, where timers stop. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    const subscription = AppState.addEventListener('change', () => setNowMs(Date.now()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}

export function useToday(): Day {
  return getShanghaiDay(useNow());
}
