import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { UpNext } from '@/components/agenda/UpNext';
import { FirstStepsCard } from '@/components/home/FirstStepsCard';
import { HomeLayout } from '@/components/home/HomeLayout';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TodayCard } from '@/components/home/TodayCard';
import { AlertsCard } from '@/components/statistics/AlertsCard';
import { WeekTrendCard } from '@/components/statistics/WeekTrendCard';
import { useAccount } from '@/hooks/useAccount';
import { useFirstSteps } from '@/hooks/useHome';

export default function HomeScreen(): ReactNode {
  const { isDone, isVisible, isAccountEmpty } = useFirstSteps();
  const { members } = useAccount();

  // Home shows a manager's own figures, so the lists that it opens must include them.
  useFocusEffect(useCallback(() => members.includeOwnRecords(), [members]));

  return (
    <HomeLayout>
      {isAccountEmpty ? <FirstStepsCard isDone={isDone} /> : <TodayCard />}
      <Shortcuts />
      {!isAccountEmpty && (
        <>
          <UpNext />
          {isVisible && <FirstStepsCard isDone={isDone} />}
          {isDone.listing && <WeekTrendCard />}
        </>
      )}
      <AlertsCard />
    </HomeLayout>
  );
}
