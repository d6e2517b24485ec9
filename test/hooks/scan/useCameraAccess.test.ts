import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useCameraAccess } from '@/hooks/scan/useCameraAccess';

const mockPermission = { status: 'denied', canAskAgain: true };

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('on Android, a refusal with canAskAgain %s is %s', (canAskAgain, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPermission.canAskAgain = canAskAgain;
  expect(renderHook(useCameraAccess).result.current.status).toBe(expected);
});
