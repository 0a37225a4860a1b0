import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';
import { clickButton, fillField, openPreview } from '../preview/previewPage';

for (const [data, suffix] of [
  ['empty', '-first-use'],
  ['usual', ''],
] as const) {
  test(`Practice and readiness with ${data} data`, async ({ page }) => {
    await openPreview(page, 'practice', { data });
    await captureScreen(page, `practice${suffix}`);
    await scrollToHeading(page, 'Readiness');
    await captureScreen(page, `practice${suffix}-scrolled`);
    await clickButton(page, /^(Details|Readiness details)/);
    await captureScreen(page, `readiness${suffix}`);
    await scrollToHeading(page, 'Questions');
    await captureScreen(page, `readiness${suffix}-scrolled`);
  });
}

test('a full brief', async ({ page }) => {
  await openPreview(page, 'pipeline/firm-audax-private-equity/brief', { data: 'usual' });
  await captureScreen(page, 'brief');
  await scrollToHeading(page, 'Your contacts');
  await captureScreen(page, 'brief-scrolled');
});

test('an empty brief', async ({ page }) => {
  await openPreview(page, 'pipeline/new');
  await fillField(page, 'Firm', 'Example Ridge Partners');
  await clickButton(page, 'Save');
  await clickButton(page, 'Firm brief');
  await captureScreen(page, 'brief-empty');
});

test('search', async ({ page }) => {
  await openPreview(page, 'search', { data: 'usual' });
  await captureScreen(page, 'search-empty');
  await fillField(page, 'Search everything', 'covenant');
  await captureScreen(page, 'search-topic');
  await fillField(page, 'Search everything', 'audax');
  await captureScreen(page, 'search-firm');
  await fillField(page, 'Search everything', 'zebra');
  await captureScreen(page, 'search-no-results');
});
