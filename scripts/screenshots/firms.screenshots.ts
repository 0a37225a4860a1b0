import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, clickRadio, clickTab, fillField, openPreview } from '../preview/previewPage';

test('the directory', async ({ page }) => {
  await openPreview(page, 'firms', { data: 'usual' });
  await captureScreen(page, 'firms');
  await clickRadio(page, 'Megafund');
  await fillField(page, 'Search firms', 'zebra');
  await captureScreen(page, 'firms-no-results');
});

test('a firm', async ({ page }) => {
  await openPreview(page, 'firms/audax-private-equity', { network: 'offline' });
  await captureScreen(page, 'firm');
  await clickButton(page, 'Find people at this firm');
  await captureScreen(page, 'firm-find-people');
  await clickButton(page, 'Associate');
  await captureScreen(page, 'firm-offline');
});

test('headhunters', async ({ page }) => {
  await openPreview(page, 'firms', { data: 'usual' });
  await clickTab(page, 'Headhunters');
  await captureScreen(page, 'headhunters');
  await clickButton(page, /^Henkel/);
  await captureScreen(page, 'headhunter');
});
