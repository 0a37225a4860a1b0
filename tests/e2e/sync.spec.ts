import { expect, type Page, test } from '@playwright/test';

import {
  createAccount,
  createEmail,
  signIn,
  waitUntilSynced,
} from '../../scripts/preview/accountPage';
import { clickButton, clickTab, fillField, openPreview } from '../../scripts/preview/previewPage';

async function addEntry(page: Page, firmName: string) {
  await clickButton(page, 'Add firm');
  await fillField(page, 'Firm', firmName);
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
}

test('a second browser shows both entries after sign-in', async ({ page, browser }) => {
  const email = createEmail();
  await openPreview(page, 'pipeline');
  await addEntry(page, 'Example Ridge');
  await addEntry(page, 'Sample Harbor');
  await clickTab(page, 'Me');
  await createAccount(page, email);
  await waitUntilSynced(page);

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openPreview(secondPage, 'me');
  await signIn(secondPage, email);
  await clickTab(secondPage, 'Pipeline');

  await expect(secondPage.getByRole('button', { name: /^Example Ridge, Target/ })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /^Sample Harbor, Target/ })).toBeVisible();
  await secondContext.close();
});

test('a sign-in survives a reload and can then delete its account', async ({ page }) => {
  await openPreview(page, 'me');
  await createAccount(page);
  await waitUntilSynced(page);

  await page.reload();
  await clickButton(page, 'Delete all my data');
  const deletion = page.waitForResponse(/deleteAccount$/);
  await clickButton(page, 'Delete everything');

  expect((await deletion).ok()).toBe(true);
  await expect(page.getByText('Where do you want to land?')).toBeVisible();
});

test('a signed-out visit to every tab requests only the assets of the app', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = new Set<string>();
  context.on('request', (request) =>
    requests.add(`${request.method()} ${new URL(request.url()).origin}`),
  );

  await openPreview(page, 'pipeline', { data: 'usual' });
  await addEntry(page, 'Example Ridge');
  for (const name of ['Learn', 'Practice', 'Firms', /^Pipeline/, 'Me']) await clickTab(page, name);
  await clickButton(page, /^Sync now/);
  await page.clock.fastForward('10:00');
  await clickButton(page, 'Close');

  expect([...requests]).toEqual([`GET ${baseURL}`]);
});
