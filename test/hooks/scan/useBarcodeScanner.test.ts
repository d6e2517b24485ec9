import { act, renderHook } from '@testing-library/react-native';
import type { BarcodeScanningResult } from 'expo-camera';
import { router } from 'expo-router';

import { useBarcodeScanner } from '@/hooks/scan/useBarcodeScanner';
import { useScanStore } from '@/stores/scanStore';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const UPC = { type: 'upc_a', data: '036000291452' };

function renderScanner() {
  const { result } = renderHook(useBarcodeScanner);
  return (frame: Partial<BarcodeScanningResult>) =>
    act(() => result.current.handleBarcode(frame as BarcodeScanningResult));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useScanStore.setState({ capture: null });
});
afterEach(() => jest.useRealTimers());

test('repeated frames start one lookup', () => {
  const reportFrame = renderScanner();
  reportFrame(UPC);
  reportFrame(UPC);
  expect(router.push).toHaveBeenCalledTimes(1);
});

test('the last barcode is ignored only briefly after coming back', () => {
  renderScanner()(UPC);
  const reportFrame = renderScanner();
  reportFrame(UPC);
  expect(router.push).toHaveBeenCalledTimes(1);
  act(() => jest.runAllTimers());
  reportFrame(UPC);
  expect(router.push).toHaveBeenCalledTimes(2);
});

test('the raw value is preferred, since it has the separators', () => {
  const raw = '010039900550130910AB\x1d2177';
  renderScanner()({ type: 'datamatrix', raw, data: raw.replace('\x1d', '') });
  expect(useScanStore.getState().capture).toMatchObject({ barcode: { lot: 'AB' } });
});
