import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { getDemoAsset } from '../demoMedia';

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const DENIED = { granted: false, canAskAgain: false, status: 'denied' };

function buildPermissionResult(permission = GRANTED) {
  return [permission, async () => permission, async () => permission];
}

export const useCameraPermissions = jest.fn(() => buildPermissionResult());
export const useMicrophonePermissions = jest.fn(() => buildPermissionResult());

export const takePictureAsync = jest.fn(async () => getDemoAsset('living-room-1.jpg'));

export function denyPermission(permissionHook: typeof useCameraPermissions) {
  permissionHook.mockReturnValue(buildPermissionResult(DENIED));
}

export function grantPermissions() {
  for (const permissionHook of [useCameraPermissions, useMicrophonePermissions]) {
    permissionHook.mockReturnValue(buildPermissionResult());
  }
}

export function CameraView({ ref, ...props }) {
  const reportReady = useEffectEvent(() => props.onCameraReady?.());
  useEffect(() => void reportReady(), []);
  useImperativeHandle(ref, () => {
    let finishRecording;
    return {
      takePictureAsync,
      recordAsync: () => new Promise((resolve) => (finishRecording = resolve)),
      stopRecording: () => finishRecording?.(getDemoAsset('walkthrough.mp4')),
    };
  }, []);
  return <View testID="camera" {...props} />;
}
