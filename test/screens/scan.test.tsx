import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createProfile } from '@/services/profiles/profiles';
import { createIdentification } from '@/test/support/createIdentification';
import { createLabel } from '@/test/support/createLabel';
import { createTestServices } from '@/test/support/createTestServices';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ status: 'granted' }, jest.fn(), jest.fn()],
}));

afterEach(() => jest.useRealTimers());

const queryCamera = () => screen.root.findAll((node) => String(node.type) === 'CameraView')[0];

async function renderScan() {
  const services = await createTestServices();
  await createProfile(services, { name: 'Sam', allergyNames: ['lactose'] });
  renderRoutes(services, '/scan');
  await screen.findByText('Aim at the barcode', {}, WAIT_OPTIONS);
  return services;
}

test('the light button turns on the torch', async () => {
  await renderScan();
  fireEvent.press(screen.getByRole('button', { name: 'Turn the light on' }));
  expect(queryCamera().props.enableTorch).toBe(true);
});

test('leaving the tab stops the camera', async () => {
  await renderScan();
  fireEvent.press(screen.getByRole('button', { name: 'Type a name' }));
  await screen.findByText('You can type', {}, WAIT_OPTIONS);
  expect(queryCamera()).toBeUndefined();
});

test('a wrong check digit is explained on the camera', async () => {
  await renderScan();
  act(() => queryCamera().props.onBarcodeScanned({ type: 'upc_a', data: '036000291453' }));
  expect(screen.getByText('That barcode didn’t read correctly')).toBeTruthy();
});

test('a scanned barcode opens its label with the allergy match', async () => {
  const { server } = await renderScan();
  server.setHandler('POST /v1/identifications/barcode', () => ({
    body: createIdentification({ status: 'match', label: createLabel() }),
  }));
  act(() => queryCamera().props.onBarcodeScanned({ type: 'upc_a', data: '036000291452' }));
  expect(await screen.findByText(/Matches your recorded allergy/, {}, WAIT_OPTIONS)).toBeTruthy();
});
