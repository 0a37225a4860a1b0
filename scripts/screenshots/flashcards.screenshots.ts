import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, openPreview } from '../preview/previewPage';

test('decks on first use', async ({ page }) => {
  await openPreview(page, 'flashcards');
  await captureScreen(page, 'decks-first-use');
});

test('a review to the daily goal', async ({ page }) => {
  await openPreview(page, 'flashcards', { data: 'usual', entitlement: 'active' });
  await captureScreen(page, 'decks');
  await clickButton(page, 'Review all decks');
  await captureScreen(page, 'review-front');
  await clickButton(page, 'Show answer');
  await captureScreen(page, 'review-back');
  await clickButton(page, /^Again/);
  for (let reviewedCount = 13; reviewedCount < 20; reviewedCount += 1) {
    await clickButton(page, 'Show answer');
    await clickButton(page, /^Good,/);
  }
  await captureScreen(page, 'review-complete');
  await clickButton(page, 'Go over 1 missed card');
  await captureScreen(page, 'review-missed');
});
