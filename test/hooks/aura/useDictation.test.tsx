import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useDictation } from '@/hooks/aura/useDictation';
import { ServicesContext } from '@/hooks/useServices';

jest.mock('expo-haptics');
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => require('react').useEffect(effect, [effect]),
}));

function renderDictation({ isSupported = true } = {}) {
  const session = { stop: jest.fn(), abort: jest.fn() };
  let resolvePermission: (isGranted: boolean) => void;
  const dictation = {
    getIsSupported: () => isSupported,
    requestPermission: jest.fn(() => new Promise((resolve) => (resolvePermission = resolve))),
    start: jest.fn(() => session),
  };
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const { result, unmount } = renderHook(() => useDictation(jest.fn()), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ dictation } as never}>{children}</ServicesContext>
    ),
  });
  return {
    dictation,
    session,
    result,
    unmount,
    tapMicrophone: () => act(async () => void result.current.start()),
    grantPermission: () => act(async () => resolvePermission(true)),
    setAppState: (state: AppStateStatus) => act(async () => addListener.mock.lastCall![1](state)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the microphone is not requested before a tap', () => {
  expect(renderDictation().dictation.requestPermission).not.toHaveBeenCalled();
});

test('an unsupported device is not asked for the microphone', async () => {
  const { dictation, result, tapMicrophone } = renderDictation({ isSupported: false });

  await tapMicrophone();

  expect(result.current.failure).toBe('unsupported');
  expect(dictation.requestPermission).not.toHaveBeenCalled();
});

test('recording ends when the app goes to the background', async () => {
  const { session, result, tapMicrophone, grantPermission, setAppState } = renderDictation();
  await tapMicrophone();
  await grantPermission();

  await setAppState('background');

  expect(session.abort).toHaveBeenCalled();
  expect(result.current.isListening).toBe(false);
});

test('the permission prompt’s change of app state does not cancel the tap', async () => {
  const { result, tapMicrophone, grantPermission, setAppState } = renderDictation();
  await tapMicrophone();

  await setAppState('background');
  await grantPermission();

  expect(result.current.isListening).toBe(true);
});

test('a hold that is released during the permission prompt records nothing', async () => {
  const { dictation, result, tapMicrophone, grantPermission } = renderDictation();
  await tapMicrophone();

  result.current.stop();
  await grantPermission();

  expect(dictation.start).not.toHaveBeenCalled();
});

test('leaving the screen during the permission prompt records nothing', async () => {
  const { dictation, unmount, tapMicrophone, grantPermission } = renderDictation();
  await tapMicrophone();

  unmount();
  await grantPermission();

  expect(dictation.start).not.toHaveBeenCalled();
});

test('a forgotten recording stops after a minute', async () => {
  const { session, tapMicrophone, grantPermission } = renderDictation();
  await tapMicrophone();
  await grantPermission();

  jest.advanceTimersByTime(60_000);

  expect(session.stop).toHaveBeenCalled();
});
