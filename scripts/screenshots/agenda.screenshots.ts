import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, openPreview } from '../preview/previewPage';

test('an empty agenda', async ({ page }) => {
  await openPreview(page, 'agenda');
  await captureScreen(page, 'agenda-empty');
});

test('the agenda', async ({ page }) => {
  await openPreview(page, 'agenda', { data: 'usual' });
  await captureScreen(page, 'agenda');
  await clickButton(page, 'Snooze KKR');
  await captureScreen(page, 'agenda-snooze');
  await clickButton(page, 'Choose a date and time');
  await captureScreen(page, 'agenda-date-picker');
});

test('an interview', async ({ page }) => {
  await openPreview(page, 'events/next-interview', { data: 'usual' });
  await captureScreen(page, 'event');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'event-form');
});

test('an offer deadline', async ({ page }) => {
  await openPreview(page, 'events/offer-deadline', { data: 'usual' });
  await captureScreen(page, 'event-deadline');
});
