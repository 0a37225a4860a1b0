import { expect, type Page, test } from '@playwright/test';

import {
  clickButton,
  clickCheckbox,
  clickTab,
  fillField,
  openPreview,
} from '../../scripts/preview/previewPage';

async function addFirmFromDirectory(page: Page, name: string) {
  await clickTab(page, 'Firms');
  await fillField(page, 'Search firms', name);
  await clickButton(page, new RegExp(`^${name},`));
  await clickButton(page, 'Add to pipeline');
  await expect(page.getByRole('button', { name: 'Move to stage' })).toBeVisible();
  await page.goto('/pipeline');
}

test('onboarding, a review and a firm at Superday survive a reload', async ({ page }) => {
  await openPreview(page, '', { data: 'reset' });
  await clickCheckbox(page, /^Middle-market/);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Start preparing');

  await clickTab(page, 'Practice');
  await clickButton(page, /^Today, 0 of 20/);
  await clickButton(page, 'Show answer');
  await clickButton(page, 'Good, 1 day');
  await clickButton(page, 'Close');

  await addFirmFromDirectory(page, 'Audax Private Equity');
  await clickTab(page, 'Kanban');
  await clickButton(page, 'Move Audax Private Equity');
  await clickButton(page, 'Superday');
  const card = page
    .getByRole('group', { name: 'Superday column' })
    .getByRole('button', { name: 'Audax Private Equity, Superday, 5/7' });
  await expect(card).toBeInViewport();

  await page.reload();

  await expect(card).toBeInViewport();
  await clickTab(page, 'Practice');
  await expect(page.getByText('1 of 20 cards')).toBeVisible();
});

test('a dragged entry keeps its new index after a reload', async ({ page }) => {
  await openPreview(page, 'pipeline');
  await addFirmFromDirectory(page, 'KKR');
  await addFirmFromDirectory(page, 'Carlyle');
  const cards = page.getByRole('button', { name: /, Target, / });
  await expect(cards).toHaveText([/Carlyle/, /KKR/]);

  await page.getByTestId('drag-handle-firm-carlyle').hover();
  await page.mouse.down();
  // The list enlarges a row once its drag has started.
  await expect.poll(async () => (await cards.first().boundingBox())?.width).toBeGreaterThan(350);
  await page.mouse.move(344, 340, { steps: 20 });
  await page.mouse.up();
  await expect(cards).toHaveText([/KKR/, /Carlyle/]);
  // Opening the entry reads the database, which waits for the move to commit.
  await cards.first().click();
  await expect(page.getByRole('heading', { name: 'KKR' })).toBeVisible();

  await page.goto('/pipeline');

  await expect(cards).toHaveText([/KKR/, /Carlyle/]);
});

test('the Kanban board follows a card back to the first column', async ({ page }) => {
  await openPreview(page, 'pipeline/new');
  await fillField(page, 'Firm', 'KKR');
  await clickButton(page, 'Stage, Target');
  await clickButton(page, 'Superday');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await clickTab(page, 'Pipeline');
  await clickTab(page, 'Kanban');

  await clickButton(page, 'Move KKR');
  await clickButton(page, 'Target');

  await expect(page.getByRole('button', { name: 'KKR, Target, 0/7' })).toBeInViewport();
});

test('a purchase from the fake store survives a reload', async ({ page }) => {
  await openPreview(page, 'me');
  await clickButton(page, /^Premium/);
  await clickButton(page, /^Subscribe/);
  await expect(page).toHaveURL('/me');

  await page.reload();

  await expect(page.getByText(/^Active until/)).toBeVisible();
});
