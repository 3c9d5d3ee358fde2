import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PushPermissionSheet } from '@/components/push/PushPermissionSheet';
import { AppStack } from '@/components/shell/AppStack';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { ConnectingScreen } from '@/components/shell/ConnectingScreen';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useSessionStatus } from '@/hooks/useSession';

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function WorkspaceLayout(): ReactNode {
  const status = useSessionStatus();
  const href = useUnstableGlobalHref();
  const [wasReady, setWasReady] = useState(false);
  if (status === 'ready' && !wasReady) setWasReady(true);

  if (status === 'loading') return null;
  if (status === 'connecting') return <ConnectingScreen />;
  if (status !== 'ready') {
    // A deep link survives the sign-in. The screen that the previous user signed out from does not.
    return <Redirect href={{ pathname: '/sign-in', params: { returnTo: wasReady ? '/' : href } }} />;
  }
  return (
    <SheetProvider>
      <AppStack />
      <BackgroundTasks />
      <PushPermissionSheet />
    </SheetProvider>
  );
}
