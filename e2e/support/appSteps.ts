import { expect, type Page } from '@playwright/test';

export const LONG_NAME = 'Hydrochlorothiazide and Olmesartan Medoxomil 25/40 mg Tablet';

/** Screens behind the current one stay in the page, so locators must skip hidden elements. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function addAllergy(page: Page, name: string) {
  await getField(page, 'Allergy').fill(name);
  await getButton(page, 'Add').click();
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();
}

interface NewProfile {
  name?: string;
  allergies?: string[];
}

async function submitProfile(page: Page, { name = 'Sam', allergies = [] }: NewProfile) {
  await getField(page, 'Name').fill(name);
  for (const allergy of allergies) await addAllergy(page, allergy);
  await getButton(page, 'Create profile').click();
  await expect(getButton(page, new RegExp(`^Switch person. Now showing ${name}`))).toBeVisible();
}

/** Opens a fresh install, skips the tour, creates the first profile and ends on Today. */
export async function completeOnboarding(page: Page, profile: NewProfile = {}) {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await submitProfile(page, profile);
}

export async function openProfileSwitcher(page: Page) {
  await getButton(page, /^Switch person/).click();
}

/** Adds a profile from a tab. It becomes the active one. */
export async function addProfile(page: Page, profile: NewProfile) {
  await openProfileSwitcher(page);
  await getButton(page, 'Add a person').click();
  await submitProfile(page, profile);
}

export async function switchProfile(page: Page, name: string) {
  await openProfileSwitcher(page);
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Opens a fresh install and loads the sample family of the dev entry. */
export async function startWithSampleFamily(page: Page) {
  await page.goto('/');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await getButton(page, 'Sample family').click();
  await getButton(page, 'Add sample family').click();
  await getText(page, 'Sample family added').click({ timeout: 60_000 });
}
