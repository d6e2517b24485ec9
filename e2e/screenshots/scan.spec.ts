import { completeOnboarding, getButton, getField, getText, openTab } from '../support/appSteps';
import { test } from '../support/cameraFixtures';
import { getCandidateRows } from '../support/labelSteps';
import { drawBarcode, drawLabel, IBUPROFEN_LABEL } from '../support/packagePictures';
import { overridePhotoResult, stallRequests, takeLabelPhoto } from '../support/scanSteps';

test('label photo', async ({ page, setCameraPicture, saveScreenshot }) => {
  // The browser mirrors its camera preview, but not the photo.
  await setCameraPicture(`${drawLabel(IBUPROFEN_LABEL)}<style>div{scale:-1 1}</style>`);
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await getButton(page, 'Turn the light on').waitFor();
  await saveScreenshot('scan-barcode');
  await page.getByRole('radio', { name: 'Label' }).click();
  await getButton(page, 'Turn the light on').click();
  await saveScreenshot('scan-label');
  await openTab(page, 'Cabinet');
  await setCameraPicture(drawLabel(IBUPROFEN_LABEL));
  await openTab(page, 'Scan');
  await takeLabelPhoto(page);
  await saveScreenshot('scan-preview');
  await getButton(page, 'Use this photo').click();
  await getCandidateRows(page, 'Ibuprofen').first().waitFor();
  await saveScreenshot('scan-candidates');

  await setCameraPicture(drawLabel({ ...IBUPROFEN_LABEL, isBlurred: true }));
  await getButton(page, 'Back').click();
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();
  await getText(page, 'Not sure what this is').waitFor();
  await saveScreenshot('scan-not-sure');

  await getButton(page, 'Take another photo').click();
  await page.route('**/v1/identifications/photo', (route) => route.abort());
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();
  await getButton(page, 'Back to Scan').waitFor();
  await saveScreenshot('scan-failed');
  await stallRequests(page, 'identifications/photo');
  await getButton(page, 'Try again').click();
  await saveScreenshot('scan-progress');
});

test('photo of several products', async ({ page, setCameraPicture, saveScreenshot }) => {
  await setCameraPicture(drawLabel(IBUPROFEN_LABEL));
  await completeOnboarding(page);
  await overridePhotoResult(page, { reason: 'severalProducts', isTruncated: true });
  await openTab(page, 'Scan');
  await takeLabelPhoto(page);
  await getButton(page, 'Use this photo').click();
  await getButton(page, 'Narrow this list').waitFor();
  await saveScreenshot('scan-several-products');
});

test('barcodes', async ({ page, context, setCameraPicture, saveScreenshot }) => {
  await setCameraPicture(await drawBarcode('6204417', 'Code128'));
  await completeOnboarding(page);
  await openTab(page, 'Scan');
  await getText(page, /pharmacy’s own/).waitFor();
  await saveScreenshot('scan-pharmacy-barcode');

  await context.setOffline(true);
  await getButton(page, 'Open Cabinet').waitFor();
  await saveScreenshot('scan-offline');
  await setCameraPicture(await drawBarcode('075123400983'));
  await context.setOffline(false);
  await getText(page, 'This barcode isn’t listed').waitFor();
  await saveScreenshot('scan-unknown-barcode');

  await getButton(page, 'Type a name').click();
  await getField(page, 'Name or code').fill('Low Dose Aspirin');
  await getCandidateRows(page, 'Low Dose Aspirin').click();
  await getButton(page, 'Yes, link the barcode').waitFor();
  await saveScreenshot('label-link-question');
  await getButton(page, 'Yes, link the barcode').click();
  await getButton(page, 'Unlink barcode').waitFor();
  await saveScreenshot('label-linked-barcode');
});

test.describe('before the permission is asked', () => {
  test.use({ permissions: undefined });

  test('camera permission', async ({ page, saveScreenshot }) => {
    await completeOnboarding(page);
    await openTab(page, 'Scan');
    await getButton(page, 'Turn on the camera').waitFor();
    await saveScreenshot('scan-permission');
    await getButton(page, 'Turn on the camera').click();
    await getButton(page, 'Open Settings').waitFor();
    await saveScreenshot('scan-denied');
  });
});
