import { linkBarcode, unlinkBarcode } from '@/services/identification/linkedBarcodes';
import { lookUpBarcode } from '@/services/identification/lookUpBarcode';
import { cacheLabel, loadCachedLabel } from '@/services/labels/loadLabel';
import { createIdentification } from '@/test/support/createIdentification';
import { createLabel } from '@/test/support/createLabel';
import { createTestServices } from '@/test/support/createTestServices';

const BARCODE = {
  code: '036000291452',
  gtin: '00036000291452',
  lot: 'A1',
  expiryDate: '2028-01-31',
};
const LABEL = createLabel({ strength: '20 mg' });

async function createMatchingServices() {
  const services = await createTestServices();
  services.server.setHandler('POST /v1/identifications/barcode', () => ({
    body: createIdentification({ status: 'match', label: LABEL }),
  }));
  return services;
}

async function createLinkedServices() {
  const services = await createTestServices();
  await cacheLabel(services, LABEL);
  await linkBarcode(services, BARCODE.gtin, LABEL);
  return services;
}

test('only the code is sent', async () => {
  const services = await createMatchingServices();
  await lookUpBarcode(services, BARCODE);
  expect(services.server.requests.map(({ body }) => body)).toEqual([{ code: BARCODE.code }]);
});

test('the strength of a match stays with the product and out of the shared cache', async () => {
  const services = await createMatchingServices();
  const outcome = await lookUpBarcode(services, BARCODE);
  expect(outcome).toMatchObject({ status: 'match', product: { strength: '20 mg' } });
  expect(await loadCachedLabel(services, LABEL.id)).toMatchObject({ strength: null });
});

test('a linked barcode needs no connection', async () => {
  const outcome = await lookUpBarcode(await createLinkedServices(), BARCODE);
  expect(outcome).toMatchObject({ status: 'linked', product: { id: LABEL.id, strength: '20 mg' } });
});

test('an unlinked barcode is sent to the server again', async () => {
  const services = await createLinkedServices();
  await unlinkBarcode(services, BARCODE.gtin);
  await expect(lookUpBarcode(services, BARCODE)).rejects.toMatchObject({ code: 'offline' });
});
