import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, clickTab, fillField, openPreview } from '../preview/previewPage';

const PREVIEW_OPTIONS = { data: 'usual', notificationPermission: 'granted' } as const;

test('the first entry', async ({ page }) => {
  await openPreview(page, 'pipeline');
  await captureScreen(page, 'pipeline-empty');
  await clickButton(page, 'Add firm');
  await clickButton(page, 'Save');
  await captureScreen(page, 'entry-form-invalid');
  await fillField(page, 'Firm', 'bain');
  await captureScreen(page, 'entry-form-suggestions');
  await clickButton(page, /^Bain Capital, Megafund/);
  await clickButton(page, 'Close');
  await captureScreen(page, 'entry-form-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await captureScreen(page, 'entry-new');
});

test('the list and the board', async ({ page }) => {
  await openPreview(page, 'pipeline', PREVIEW_OPTIONS);
  await captureScreen(page, 'pipeline-list');
  await clickTab(page, 'Kanban');
  await page
    .getByRole('button', { name: /^Move / })
    .first()
    .click();
  await captureScreen(page, 'pipeline-stage-sheet');
  await clickButton(page, 'Superday');
  await captureScreen(page, 'pipeline-kanban');
});

test('large data', async ({ page }) => {
  await openPreview(page, 'pipeline', { data: 'large' });
  await captureScreen(page, 'pipeline-large');
});

test('an entry', async ({ page }) => {
  await openPreview(page, 'pipeline/firm-audax-private-equity', PREVIEW_OPTIONS);
  await captureScreen(page, 'entry');
  await page.getByRole('heading', { name: 'Research' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'entry-scrolled');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'entry-form');
  await clickButton(page, 'Delete entry');
  await captureScreen(page, 'entry-delete');
});

test('an entry with reminders denied', async ({ page }) => {
  await openPreview(page, 'pipeline/firm-kkr', {
    ...PREVIEW_OPTIONS,
    notificationPermission: 'denied',
  });
  await captureScreen(page, 'entry-reminders-off');
});

test('a closed entry', async ({ page }) => {
  await openPreview(page, 'pipeline/firm-kkr', PREVIEW_OPTIONS);
  await clickButton(page, 'Move to stage');
  await clickButton(page, 'Rejected');
  await captureScreen(page, 'entry-closed');
  await clickButton(page, 'Add interview');
  await captureScreen(page, 'event-form-closed');
});

test('an entry with a long name', async ({ page }) => {
  await openPreview(page, 'pipeline/long-name', PREVIEW_OPTIONS);
  await captureScreen(page, 'entry-long-name');
});
