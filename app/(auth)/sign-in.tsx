import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { CreateProfileForm } from '@/components/auth/CreateProfileForm';
import { PhoneStep } from '@/components/auth/PhoneStep';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { ConnectingScreen } from '@/components/shell/ConnectingScreen';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useSessionStatus } from '@/hooks/useSession';
import { useCodeRequest } from '@/hooks/useSignIn';
import { toAppHref } from '@/lib/navigation';

function SignInSteps(): ReactNode {
  const codeRequest = useCodeRequest();
  const { resendAtMs } = codeRequest;
  return (
    <SignInLayout>
      {resendAtMs === null ? (
        <PhoneStep codeRequest={codeRequest} />
      ) : (
        <CodeStep codeRequest={codeRequest} resendAtMs={resendAtMs} />
      )}
    </SignInLayout>
  );
}

export default function SignInScreen(): ReactNode {
  const status = useSessionStatus();
  const { returnTo } = useLocalSearchParams();

  switch (status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignInSteps />;
    case 'connecting':
      return <ConnectingScreen />;
    case 'needsProfile':
      return (
        <SheetProvider>
          <CreateProfileForm />
        </SheetProvider>
      );
    case 'ready':
      return <Redirect href={toAppHref(returnTo)} withAnchor />;
  }
}
