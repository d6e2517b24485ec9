import type { Page } from '@playwright/test';

import {
  completeOnboarding,
  getButton,
  getField,
  getText,
  openProfileSwitcher,
  openTab,
} from '../support/appSteps';
import { askAura } from '../support/auraSteps';
import { test } from '../support/cameraFixtures';
import { expect } from '../support/fixtures';
import { saveEditor } from '../support/itemSteps';
import { getCandidateRows, openSampleLabel } from '../support/labelSteps';
import { drawBarcode, drawLabel, EMPTY_PICTURE, IBUPROFEN_LABEL } from '../support/packagePictures';
import { PRIVACY_SERVER_PORT } from '../support/ports';
import { chooseLibraryPhoto } from '../support/scanSteps';
import { startServerProcess } from '../support/serverProcess';

const PRIVATE = {
  profileName: 'Wilhelmina',
  allergy: 'quinoa',
  profileNote: 'sees the cardiologist',
  itemNote: 'beside the kettle',
  dose: 'three halves',
  lot: 'ZX4471',
  serial: 'SERIAL77',
};
const QUERY = 'Atorvastatin';
const QUESTION = 'Does the label mention grapefruit?';
const JPEG_SIGNATURE = 'JFIF';

test.use({ scenario: { serverPort: String(PRIVACY_SERVER_PORT) } });

function recordRequests(page: Page) {
  const requests: { url: URL; content: string }[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    // Only the browser preview downloads its barcode decoder.
    if (!url.protocol.startsWith('http') || url.pathname.endsWith('/zxing_reader.wasm')) return;
    const body = request.postDataBuffer()?.toString('latin1') ?? '';
    requests.push({ url, content: [url, JSON.stringify(request.headers()), body].join('\n') });
  });
  return requests;
}

/** Saves a note in the Health Profile and returns the profile's id, which is in that route. */
async function saveProfileNote(page: Page) {
  await openProfileSwitcher(page);
  await getButton(page, 'Health Profile').click();
  await getField(page, 'Notes').fill(PRIVATE.profileNote);
  const profileId = page.url().split('/profiles/')[1];
  await getButton(page, 'Save').click();
  await getText(page, 'Health Profile saved').click();
  return profileId;
}

test('a full journey sends and leaves nothing personal', async ({
  page,
  setCameraPicture,
  renderPicture,
}) => {
  test.slow();
  const server = await startServerProcess(PRIVACY_SERVER_PORT);
  try {
    const requests = recordRequests(page);
    const barcode = `(01)00399001102968(21)${PRIVATE.serial}(17)280200(10)${PRIVATE.lot}`;
    await setCameraPicture(await drawBarcode(barcode, 'DataMatrix'));
    await completeOnboarding(page, { name: PRIVATE.profileName, allergies: [PRIVATE.allergy] });
    const profileId = await saveProfileNote(page);

    await openTab(page, 'Scan');
    await getButton(page, 'Add to Cabinet').click();
    await getField(page, 'Notes').fill(PRIVATE.itemNote);
    await saveEditor(page, { dose: PRIVATE.dose, hasServerReminders: true });
    await getText(page, /^Safety check$/).click();
    await expect(getButton(page, 'Check again')).toBeVisible();
    await getButton(page, 'Back').click();

    await setCameraPicture(EMPTY_PICTURE);
    await openTab(page, 'Scan');
    await chooseLibraryPhoto(page, await renderPicture(drawLabel(IBUPROFEN_LABEL)));
    await getButton(page, 'Use this photo').click();
    await getCandidateRows(page, 'Ibuprofen').first().waitFor({ timeout: 60_000 });
    await getButton(page, 'Back').click();
    await openSampleLabel(page, QUERY);
    await getButton(page, 'Ask Aura').click();
    await askAura(page, QUESTION);
    await expect.poll(server.getLog).toContain('/v1/assistant/answers');
    await expect.poll(server.readDatabaseFiles).toContain('Sample Antacid');

    const sentText = requests
      .map(({ content }) => content)
      .join('\n')
      .toLowerCase();
    expect(requests.map(({ url }) => url.pathname)).toEqual(
      expect.arrayContaining([
        '/v1/identifications/barcode',
        '/v1/identifications/photo',
        '/v1/identifications/name',
        '/v1/recall-checks',
        '/v1/reminder-registration',
        '/v1/assistant/answers',
      ]),
    );
    expect(new Set(requests.map(({ url }) => url.hostname))).toEqual(
      new Set([new URL(page.url()).hostname]),
    );
    const privateValues = [...Object.values(PRIVATE), profileId, profileId.replace(/-/g, '')];
    expect(privateValues.filter((value) => sentText.includes(value.toLowerCase()))).toEqual([]);

    const storedText = `${server.getLog()}${server.readDatabaseFiles()}`.toLowerCase();
    const transientValues = [
      QUERY,
      'grapefruit',
      'ibuprofen',
      '399001102968',
      JPEG_SIGNATURE,
      '127.0.0.1',
    ];
    expect(transientValues.filter((value) => storedText.includes(value.toLowerCase()))).toEqual([]);
  } finally {
    await server.stop();
  }
});
