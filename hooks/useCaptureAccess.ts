import { useCameraPermissions, useMicrophonePermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

type CaptureAccess = 'asking' | 'granted' | 'denied';

/** Asks for the camera on mount, and checks again when the agent returns from the system settings. */
export function useCaptureAccess({ needsMicrophone }: { needsMicrophone: boolean }): CaptureAccess {
  const [camera, requestCamera, refreshCamera] = useCameraPermissions();
  const [microphone, requestMicrophone, refreshMicrophone] = useMicrophonePermissions();

  const shouldRequestMicrophone = needsMicrophone && camera?.granted;
  const requestCameraAccess = useEffectEvent(() => requestCamera());
  const requestMicrophoneAccess = useEffectEvent(() => requestMicrophone());
  const refreshAccess = useEffectEvent(() => Promise.all([refreshCamera(), refreshMicrophone()]));

  useEffect(() => {
    void requestCameraAccess();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshAccess());
    return () => subscription.remove();
  }, []);

  // The camera can also be granted in the system settings, from which Android returns without restarting the app.
  useEffect(() => {
    if (shouldRequestMicrophone) void requestMicrophoneAccess();
  }, [shouldRequestMicrophone]);

  const permissions = needsMicrophone ? [camera, microphone] : [camera];
  if (permissions.every((permission) => permission?.granted)) return 'granted';
  return permissions.some((permission) => permission?.status === 'denied') ? 'denied' : 'asking';
}
