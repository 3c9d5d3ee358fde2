import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

import { useBlurListener } from './useBlurListener';

interface FullScreenModalProps {
  animationType: 'fade' | 'slide';
  /** Called for Android's back button, and when a deep link opens another screen. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the screen and the system bars while it is mounted. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  // On iOS the modal would cover the new screen, and Android would dismiss it without calling `onRequestClose`.
  useBlurListener(props.onRequestClose);
  useEffect(() => Keyboard.dismiss(), []);

  return <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
