import {
  addProfile,
  completeOnboarding,
  getButton,
  getField,
  getText,
  openTab,
} from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import {
  getCandidateRows,
  openSampleLabel,
  searchByName,
  serveLongList,
} from '../support/labelSteps';
import { RECALL_OUTAGE_SERVER_PORT } from '../support/ports';

test.beforeEach(({ page }) => completeOnboarding(page, { allergies: ['lactose'] }));

test.describe('with the recall service unreachable', () => {
  test.use({ scenario: { serverPort: String(RECALL_OUTAGE_SERVER_PORT) } });

  test('acceptance 3: the recall row reads "Not checked"', async ({ page }) => {
    await openSampleLabel(page, 'Sample Allergy Relief');

    await expect(getText(page, /^Not checked$/)).toBeVisible();
    await expect(getText(page, 'None found')).toHaveCount(0);
  });
});

test('a filter narrows the list of makers', async ({ page }) => {
  await searchByName(page, 'ibuprofen');
  await getButton(page, 'Maker filter').click();
  await getButton(page, /^Brightwater Pharma/).click();

  await expect(getText(page, /^2 labels\.$/)).toBeVisible();
  await expect(getCandidateRows(page, 'Ibuprofen')).toHaveCount(1);
});

test('scrolling loads the next page of a long list', async ({ page }) => {
  await serveLongList(page, { total: 45 });
  await searchByName(page, 'ibuprofen');
  await expect(getText(page, '45 labels.').first()).toBeVisible();

  await expect(async () => {
    await getCandidateRows(page, 'Ibuprofen').last().scrollIntoViewIfNeeded();
    await expect(getText(page, /Maker 45$/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a list that lacks one source says so', async ({ page }) => {
  await serveLongList(page, { unavailableSources: ['supplementLabel'] });
  await searchByName(page, 'ibuprofen');

  await expect(getText(page, /supplements may be missing/)).toBeVisible();
});

test('a typed word that the results lack is pointed out', async ({ page }) => {
  await searchByName(page, 'acetaminophen #3');

  await expect(getText(page, 'No exact match for “3”')).toBeVisible();
});

test('a long section expands, and collapses back into view', async ({ page }) => {
  await openSampleLabel(page, 'Metformin');
  const readMore = getButton(page, /^Read more of/).first();
  const name = (await readMore.getAttribute('aria-label'))!;
  await readMore.click();
  await getButton(page, name.replace('Read more', 'Show less')).click();

  await expect(getButton(page, name)).toBeInViewport();
});

test('a lot typed in the recall details goes on to the editor', async ({ page }) => {
  await openSampleLabel(page, 'Sample Antacid');
  await getButton(page, 'See the recall and check your lot').click();
  await getField(page, 'Lot on your package').fill('A2291');
  await getButton(page, 'Close').click();
  await expect(getText(page, /^Found · names your lot$/)).toBeVisible();
  await getButton(page, 'Add to Cabinet').click();

  await expect(getField(page, 'Lot number')).toHaveValue('A2291');
});

test('Ask Aura opens the chat about the label', async ({ page }) => {
  await openSampleLabel(page, 'Low Dose Aspirin');
  await getButton(page, 'Ask Aura').click();

  await expect(page.getByRole('tab', { name: 'Aura' })).toHaveAttribute('aria-selected', 'true');
  await expect(getText(page, /Low Dose Aspirin/).first()).toBeVisible();
});

test('a corrected spelling is pointed out', async ({ page }) => {
  await searchByName(page, 'ibuprofin');

  await expect(getText(page, 'Showing results for “ibuprofen”')).toBeVisible();
});

test('a failed search does not read as no results', async ({ page }) => {
  await page.route('**/v1/identifications/name', (route) => route.abort());
  await searchByName(page, 'ibuprofen');

  await expect(getText(page, 'Needs a connection')).toBeVisible();
  await expect(getText(page, /No label/)).toHaveCount(0);
});

test('a typed NDC settles the strength of a label that covers two', async ({ page }) => {
  await searchByName(page, '9906-0603-90');
  await getCandidateRows(page, 'Lisinopril').click();

  await expect(getText(page, 'High confidence')).toBeVisible();
  await expect(getText(page, '20 mg · Tablet')).toBeVisible();
});

test('recent searches belong to one profile', async ({ page }) => {
  await openSampleLabel(page, 'Fish Oil');
  await page.goto('/search');
  await expect(getButton(page, 'Fish Oil')).toBeVisible();

  await page.goto('/');
  await addProfile(page, { name: 'Mum' });
  await openTab(page, 'Scan');
  await getButton(page, 'Type a name').click();
  await expect(getText(page, 'You can type')).toBeVisible();
  await expect(getButton(page, 'Fish Oil')).toHaveCount(0);
});

test('a label that was opened before shows offline with its fetch date', async ({
  page,
  context,
}) => {
  await openSampleLabel(page, 'Sample Antacid');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await getCandidateRows(page, 'Sample Antacid').click();

  await expect(getText(page, /Saved copy from \w+ \d+, \d{4}/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Directions' })).toBeVisible();
});

test('Add to Cabinet saves the product, and its label then says so', async ({ page }) => {
  await openSampleLabel(page, 'Low Dose Aspirin');
  await getButton(page, 'Add to Cabinet').click();
  await expect(getField(page, 'Name')).toHaveValue(/Low Dose Aspirin/);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toHaveCount(0);

  await page.goto('/cabinet');
  await expect(getText(page, /Low Dose Aspirin/)).toBeVisible();
  await openSampleLabel(page, 'Low Dose Aspirin');
  await expect(getButton(page, 'In your Cabinet')).toBeVisible();
});
