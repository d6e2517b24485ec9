import type { Page } from '@playwright/test';

import { completeOnboarding, getButton, getField, getText, LONG_NAME } from '../support/appSteps';
import { test } from '../support/fixtures';
import { getCandidateRows, searchByName, serveLongList } from '../support/labelSteps';
import { stallRequests } from '../support/scanSteps';

const LABELS = {
  allergy: 'Sample Allergy Relief',
  table: "Children's Ibuprofen",
  prescription: 'Metformin',
  supplement: 'Whey Protein',
  facility: 'Fish Oil',
  similar: 'Amoxicillin',
  unchecked: 'Senna Laxative',
};

async function openLabel(page: Page, name: string) {
  await getField(page, 'Name or code').fill(name);
  await getCandidateRows(page, name).first().click();
  await getText(page, /^(None found|Found)$/).waitFor();
}

test.beforeEach(({ page }) =>
  completeOnboarding(page, { allergies: ['lactose', 'whey', 'soy', 'amoxicilline trihydrate'] }),
);

test('search', async ({ page, saveScreenshot }) => {
  await searchByName(page, 'ibuprofen');
  await getCandidateRows(page, 'Ibuprofen').first().waitFor();
  await saveScreenshot('search-results');
  await getButton(page, 'Maker filter').click();
  await saveScreenshot('search-filter');
  await getButton(page, /^Harborline/).click();
  await getButton(page, /remove filter$/).waitFor();
  await saveScreenshot('search-filtered');
  await getCandidateRows(page, 'Ibuprofen').click();
  await getButton(page, 'Ask Aura').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear text').click();
  await saveScreenshot('search-start');

  const field = getField(page, 'Name or code');
  await field.fill('metformine');
  await getText(page, /Showing results for/).waitFor();
  await saveScreenshot('search-corrected');
  await field.fill('acetaminophen #3');
  await getText(page, /No exact match/).waitFor();
  await saveScreenshot('search-unmatched-words');
  await field.fill('zzqqxx');
  await getText(page, 'No label has this name').waitFor();
  await saveScreenshot('search-empty');
  await field.fill('036000291453');
  await getText(page, /doesn’t add up/).waitFor();
  await saveScreenshot('search-error');
  await serveLongList(page, {
    total: 300,
    isTruncated: true,
    unavailableSources: ['supplementLabel'],
  });
  await field.fill('ibuprofen 200');
  await getText(page, 'This list is incomplete').waitFor();
  await saveScreenshot('search-incomplete');
  await page.route('**/v1/identifications/name', (route) =>
    route.fulfill({
      status: 429,
      headers: {
        'Retry-After': '20',
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': 'Retry-After',
      },
      json: { code: 'rateLimited', message: 'Rate limit exceeded' },
    }),
  );
  await field.fill('omeprazole');
  await getText(page, 'Too many lookups').waitFor();
  await saveScreenshot('search-rate-limited');
  await stallRequests(page, 'identifications/name');
  await field.fill('aspirin');
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot('search-loading');
});

test('labels', async ({ page, context, saveScreenshot }) => {
  await searchByName(page, '');
  for (const [topic, name] of Object.entries(LABELS)) {
    await openLabel(page, name);
    await saveScreenshot(`label-${topic}`);
    await saveScreenshot(`label-${topic}-whole`, { height: 3600 });
    await getButton(page, 'Back').click();
  }
  await context.setOffline(true);
  await getCandidateRows(page, LABELS.unchecked).click();
  await getText(page, /Saved copy/).waitFor();
  await saveScreenshot('label-offline');
  await context.setOffline(false);

  await page.goto('/search?query=Atorvastatin');
  await getCandidateRows(page, 'Atorvastatin').first().click();
  await getButton(page, 'Ask Aura').waitFor();
  const url = new URL(page.url());
  url.searchParams.set('productName', LONG_NAME);
  await page.goto(url.href);
  await getButton(page, 'Ask Aura').waitFor();
  await saveScreenshot('label-long-name');
  await page.goto('/label/supplementLabel/1');
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('label-error');
  await stallRequests(page, 'labels/**');
  await page.reload();
  await page.getByRole('heading', { name: 'Label' }).waitFor();
  await saveScreenshot('label-loading');
});
