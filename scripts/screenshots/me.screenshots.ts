import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, openPreview } from '../preview/previewPage';

test('Me on first use', async ({ page }) => {
  await openPreview(page, 'me');
  await captureScreen(page, 'me-first-use');
});

test('settings', async ({ page }) => {
  await openPreview(page, 'me', { data: 'usual', entitlement: 'active' });
  await captureScreen(page, 'me');
  await clickButton(page, /^Daily goal/);
  await captureScreen(page, 'me-daily-goal');
  await clickButton(page, 'Done');
  await clickButton(page, /^Target segments/);
  await captureScreen(page, 'me-target-segments');
});

for (const path of ['about', 'privacy', 'terms']) {
  test(path, async ({ page }) => {
    await openPreview(page, path);
    await captureScreen(page, path);
  });
}
