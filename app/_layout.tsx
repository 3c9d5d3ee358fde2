import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountProvider } from '@/components/shell/AccountProvider';
import { AppStack } from '@/components/shell/AppStack';
import { StartupGate } from '@/components/shell/StartupGate';
import { ToastHost } from '@/components/ui/Toast';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function AppLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AccountProvider>
          <StartupGate />
          <AppStack />
          <ToastHost />
        </AccountProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
