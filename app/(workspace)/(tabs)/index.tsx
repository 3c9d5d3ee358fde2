import type { ReactNode } from 'react';

import { UpNext } from '@/components/agenda/UpNext';
import { FirstStepsCard } from '@/components/home/FirstStepsCard';
import { HomeLayout } from '@/components/home/HomeLayout';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TodayCard } from '@/components/home/TodayCard';
import { AlertsCard } from '@/components/statistics/AlertsCard';
import { WeekTrendCard } from '@/components/statistics/WeekTrendCard';
import { useFirstSteps } from '@/hooks/useHome';

export default function HomeScreen(): ReactNode {
  const { isDone, isVisible, isAccountEmpty } = useFirstSteps();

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
