import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, clickCheckbox, openPreview } from '../preview/previewPage';

test('onboarding', async ({ page }) => {
  await openPreview(page, '', { data: 'reset' });
  await clickCheckbox(page, /^Megafund/);
  await clickCheckbox(page, /^Middle-market/);
  await captureScreen(page, 'onboarding-segments');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-goal');
});

test('a database that cannot open', async ({ page }) => {
  await openPreview(page, '', { storage: 'openFailure' });
  await captureScreen(page, 'error-database');
});

test('a screen that fails', async ({ page }) => {
  await openPreview(page, '', { storage: 'readFailure' });
  await captureScreen(page, 'error-screen');
});

test('a link to a deleted record', async ({ page }) => {
  await openPreview(page, 'contacts/deleted');
  await captureScreen(page, 'error-missing-record');
});
