import { type Page, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, openPreview } from '../preview/previewPage';

/** Completes the open lesson and those after it, `lessonCount` in all, and stays on the last. */
async function completeLessons(page: Page, lessonCount: number): Promise<void> {
  for (let index = 0; index < lessonCount; index += 1) {
    if (index > 0) await clickButton(page, 'Next lesson');
    await clickButton(page, 'Mark complete');
    await page.getByRole('button', { name: 'Done · Undo' }).waitFor();
  }
}

test('the free module, from first use to the Paywall', async ({ page }) => {
  await openPreview(page, 'learn');
  await captureScreen(page, 'learn-first-use');
  await clickButton(page, /^Start here/);
  await completeLessons(page, 4);
  await page.getByRole('heading', { name: 'Practice it' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-end');
  await clickButton(page, 'Back');
  await captureScreen(page, 'learn-next-locked');
  await clickButton(page, /^LBO fundamentals/);
  await captureScreen(page, 'lessons-locked');
});

test('a module in progress', async ({ page }) => {
  await openPreview(page, 'learn', { data: 'usual', entitlement: 'active' });
  await captureScreen(page, 'learn');
  await clickButton(page, /^LBO fundamentals/);
  await captureScreen(page, 'lessons');
  await clickButton(page, 'Read lesson 4');
  await captureScreen(page, 'lesson');
  await page.getByRole('heading', { name: 'Recap' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-script');
});

test('a complete curriculum', async ({ page }) => {
  test.slow();
  await openPreview(page, 'learn', { data: 'usual', entitlement: 'active' });
  await clickButton(page, /^Continue/);
  await completeLessons(page, 30);
  await clickButton(page, 'Back to Learn');
  await captureScreen(page, 'learn-complete');
});
