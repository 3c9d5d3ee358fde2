import { renderHook } from '@testing-library/react-native';

import { useCaptureAccess } from '@/hooks/useCaptureAccess';

import {
  denyPermission,
  grantPermissions,
  useCameraPermissions,
  useMicrophonePermissions,
} from '../support/mocks/camera';

test('requests the microphone once a denied camera is granted in the system settings', () => {
  const requestMicrophone = jest.fn();
  const undeterminedResult = [{ granted: false, status: 'undetermined' }, requestMicrophone, jest.fn()];
  denyPermission(useCameraPermissions);
  useMicrophonePermissions.mockReturnValue(undeterminedResult);
  const { rerender } = renderHook(() => useCaptureAccess({ needsMicrophone: true }));
  expect(requestMicrophone).not.toHaveBeenCalled();

  grantPermissions();
  useMicrophonePermissions.mockReturnValue(undeterminedResult);
  rerender();

  expect(requestMicrophone).toHaveBeenCalledTimes(1);
});
