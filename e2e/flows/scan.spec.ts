import type { Page } from '@playwright/test';

import { completeOnboarding, getButton, getField, getText, openTab } from '../support/appSteps';
import { test } from '../support/cameraFixtures';
import { expect } from '../support/fixtures';
import { getCandidateRows, openSampleLabel } from '../support/labelSteps';
import {
  ALLERGY_RELIEF_LABEL,
  drawBarcode,
  drawLabel,
  EMPTY_PICTURE,
  IBUPROFEN_LABEL,
} from '../support/packagePictures';
import {
  chooseLibraryPhoto,
  overridePhotoResult,
  stallRequests,
  takeLabelPhoto,
} from '../support/scanSteps';

const ALLERGY_RELIEF_BARCODE = '036000291452';
const UNLISTED_BARCODE = '075123400983';
const ANTACID_DATA_MATRIX = '(01)00399001102968(21)SERIAL77(17)280200(10)A2291';

function recordBarcodeRequests(page: Page) {
  const bodies: unknown[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/barcode') && request.method() === 'POST') {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}

test('acceptance 2: a scanned product that lists lactose shows the match', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(await drawBarcode(ALLERGY_RELIEF_BARCODE));
  await completeOnboarding(page, { allergies: ['lactose'] });
  await openTab(page, 'Scan');

  await expect(getText(page, /Matches your recorded allergy: lactose/i)).toBeInViewport();
  await expect(getText(page, /Check with your pharmacist/)).toBeVisible();
  await expect(getText(page, /Allergy match: lactose/i)).toBeVisible();
  await expect(getText(page, 'High confidence')).toBeVisible();
});

test('acceptance 4: a blurry photo gives "Not sure what this is" and no facts', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(drawLabel({ ...ALLERGY_RELIEF_LABEL, isBlurred: true }));
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();

  await expect(getText(page, 'Not sure what this is')).toBeVisible({ timeout: 60_000 });
  await expect(getText(page, /too blurry/)).toBeVisible();
  await expect(getText(page, /Allergy Relief|Directions|Ingredients/)).toHaveCount(0);
});

test('a photo of a label with its NDC opens that label', async ({ page, setCameraPicture }) => {
  await setCameraPicture(drawLabel(ALLERGY_RELIEF_LABEL));
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();

  await expect(getText(page, 'High confidence')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Sample Allergy Relief' })).toBeVisible();
});

test('a library photo with only a name lets the user pick the maker', async ({
  page,
  setCameraPicture,
  renderPicture,
}) => {
  await setCameraPicture(EMPTY_PICTURE);
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await chooseLibraryPhoto(page, await renderPicture(drawLabel(IBUPROFEN_LABEL)));
  await getButton(page, 'Use this photo').click();
  await getCandidateRows(page, 'Ibuprofen').filter({ hasText: 'Brightwater' }).click();

  await expect(getText(page, 'You chose this')).toBeVisible();
  await expect(getText(page, /Brightwater/)).toBeVisible();
});

test('candidates from a photo of several products say so', async ({ page, setCameraPicture }) => {
  await setCameraPicture(drawLabel(IBUPROFEN_LABEL));
  await completeOnboarding(page);
  await overridePhotoResult(page, { reason: 'severalProducts' });
  await openTab(page, 'Scan');
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();

  await expect(getText(page, /more than one product/)).toBeVisible();
});

test('a DataMatrix sends nothing but one request with its GTIN', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(await drawBarcode(ANTACID_DATA_MATRIX, 'DataMatrix'));
  await completeOnboarding(page);
  const requestBodies = recordBarcodeRequests(page);
  await openTab(page, 'Scan');

  await expect(getButton(page, 'Add to Cabinet')).toBeVisible();
  expect(requestBodies).toEqual([{ code: '00399001102968' }]);
});

test('the lot and expiry date of a DataMatrix reach the findings', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(await drawBarcode(ANTACID_DATA_MATRIX, 'DataMatrix'));
  await completeOnboarding(page);
  await openTab(page, 'Scan');

  await expect(getText(page, /^Found · names your lot$/)).toBeVisible();
  await expect(getText(page, /Feb 29, 2028/)).toBeVisible();
});

test('the lot of an unknown DataMatrix reaches the editor without a link', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(await drawBarcode(`(01)00${UNLISTED_BARCODE}(10)K77`, 'DataMatrix'));
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await expect(getText(page, /^This barcode isn’t listed$/)).toBeVisible();
  await getButton(page, 'Type a name').click();
  await getField(page, 'Name or code').fill('Low Dose Aspirin');
  await getCandidateRows(page, 'Low Dose Aspirin').click();
  await getButton(page, 'Add to Cabinet').click();

  await expect(getField(page, 'Lot number')).toHaveValue('K77');
});

test('a pharmacy’s own barcode is explained and not looked up', async ({
  page,
  setCameraPicture,
}) => {
  await setCameraPicture(await drawBarcode('6204417', 'Code128'));
  await completeOnboarding(page);
  const requestBodies = recordBarcodeRequests(page);
  await openTab(page, 'Scan');

  await expect(getText(page, /pharmacy’s own/)).toBeVisible();
  expect(requestBodies).toEqual([]);
});

test('Cancel aborts the lookup', async ({ page, setCameraPicture }) => {
  await setCameraPicture(await drawBarcode(ALLERGY_RELIEF_BARCODE));
  await completeOnboarding(page);
  await stallRequests(page, 'identifications/barcode');
  const request = page.waitForRequest('**/identifications/barcode');
  await openTab(page, 'Scan');
  await request;
  const failedRequest = page.waitForEvent('requestfailed', (failed) =>
    failed.url().endsWith('/barcode'),
  );
  await getButton(page, 'Cancel').click();

  expect((await failedRequest).failure()?.errorText).toBe('net::ERR_ABORTED');
});

test.describe('an unknown barcode', () => {
  test.beforeEach(async ({ page, setCameraPicture }) => {
    await setCameraPicture(await drawBarcode(UNLISTED_BARCODE));
    await completeOnboarding(page);
    await openTab(page, 'Scan');
    await expect(getText(page, 'This barcode isn’t listed')).toBeVisible();
  });

  test('opens the linked label offline, until it is unlinked', async ({ page, context }) => {
    await getButton(page, 'Type a name').click();
    await getField(page, 'Name or code').fill('Low Dose Aspirin');
    await getCandidateRows(page, 'Low Dose Aspirin').click();
    await getButton(page, 'Yes, link the barcode').click();
    await expect(getText(page, 'You linked this barcode')).toBeVisible();

    await context.setOffline(true);
    await getButton(page, 'Back').click();
    await getField(page, 'Name or code').waitFor();
    await getButton(page, 'Back').click();
    await expect(getText(page, /Saved copy from/)).toBeVisible();
    await expect(getText(page, 'You linked this barcode')).toBeVisible();

    await getButton(page, 'Unlink barcode').click();
    await expect(getButton(page, 'Yes, link the barcode')).toBeVisible();
  });

  test('can be linked to the product that a photo finds', async ({ page, setCameraPicture }) => {
    await setCameraPicture(drawLabel(ALLERGY_RELIEF_LABEL));
    await getButton(page, 'Photograph the label').click();
    await takeLabelPhoto(page);
    await getButton(page, 'Use this photo').click();

    await expect(getButton(page, 'Yes, link the barcode')).toBeVisible({ timeout: 60_000 });
  });

  test('is not offered for a lookup after the user left Scan', async ({ page }) => {
    await getButton(page, 'Photograph the label').click();
    await openTab(page, 'Cabinet');
    await openSampleLabel(page, 'Low Dose Aspirin');

    await expect(getButton(page, 'Yes, link the barcode')).toHaveCount(0);
  });
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('a refusal leads to Settings and to typed search', async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, 'Scan');

    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await getButton(page, 'Type a name').click();
    await expect(getField(page, 'Name or code')).toBeFocused();
  });
});
