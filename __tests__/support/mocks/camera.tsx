import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { getDemoAsset } from '../demoMedia';

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };

export const useCameraPermissions = jest.fn(() => [GRANTED, async () => GRANTED, async () => GRANTED]);
export const useMicrophonePermissions = jest.fn(() => [GRANTED, async () => GRANTED, async () => GRANTED]);

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => {
    let finishRecording;
    return {
      takePictureAsync: async () => getDemoAsset('living-room-1.jpg'),
      recordAsync: () => new Promise((resolve) => (finishRecording = resolve)),
      stopRecording: () => finishRecording?.(getDemoAsset('walkthrough.mp4')),
    };
  }, []);
  return <View testID="camera" {...props} />;
}
