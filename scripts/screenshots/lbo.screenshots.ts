import { expect, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';
import { clickButton, fillField, openPreview } from '../preview/previewPage';

const PREMIUM_DATA = { data: 'usual', entitlement: 'active' } as const;

test('a first attempt that times out', async ({ page }) => {
  await openPreview(page, 'paper-lbos');
  await captureScreen(page, 'lbo-list-first-use');
  await clickButton(page, /^Up next/);
  await captureScreen(page, 'lbo-start');
  await clickButton(page, 'Start');
  await page.getByRole('button', { name: 'Submit' }).waitFor();
  await page.clock.fastForward('02:18');
  await captureScreen(page, 'lbo-runner');
  await clickButton(page, 'Notes');
  await fillField(page, 'Scratch notes', 'EV 1,000, debt 500, equity 500\nInterest 40 a year');
  await captureScreen(page, 'lbo-runner-notes');
  await clickButton(page, 'Close');
  await captureScreen(page, 'lbo-resume');
  await clickButton(page, 'Resume');
  await page.clock.fastForward('10:00');
  await page.getByText("Time's up").waitFor();
  await captureScreen(page, 'lbo-timeout');
  await clickButton(page, 'Skip');
  await captureScreen(page, 'lbo-solution-skipped');
});

test('the list with attempts', async ({ page }) => {
  await openPreview(page, 'paper-lbos', PREMIUM_DATA);
  await captureScreen(page, 'lbo-list');
  await scrollToHeading(page, 'Your attempts');
  await captureScreen(page, 'lbo-history');
  await clickButton(page, /^Taking a dividend early, Jan/);
  await captureScreen(page, 'lbo-solution-recap');
  await scrollToHeading(page, 'Where the return came from');
  await captureScreen(page, 'lbo-value-bridge');
  await scrollToHeading(page, '4. Track debt and cash');
  await captureScreen(page, 'lbo-step');
});

test('the list after the free prompts are solved', async ({ page }) => {
  await openPreview(page, 'paper-lbos', { data: 'usual' });
  await captureScreen(page, 'lbo-list-free-solved');
});

test('a correct answer', async ({ page }) => {
  await openPreview(page, 'lbo-attempts/sample-attempt-1', PREMIUM_DATA);
  await captureScreen(page, 'lbo-solution');
  await scrollToHeading(page, 'IRR by exit multiple and debt');
  await captureScreen(page, 'lbo-irr-grid');
  await clickButton(page, 'Graded 4/5');
  await captureScreen(page, 'lbo-self-grade');
});

test('a missed back-solve, then new numbers', async ({ page }) => {
  await openPreview(page, 'lbo-attempts/sample-attempt-7', PREMIUM_DATA);
  await captureScreen(page, 'lbo-solution-missed');
  await clickButton(page, /^Find my mistake/);
  await fillField(page, 'Equity check', '360');
  await fillField(page, 'Cumulative free cash flow', '165');
  await captureScreen(page, 'lbo-mistake-form');
  await clickButton(page, 'Show me the step');
  await expect(page.getByText('3. Project free cash flow')).toBeInViewport();
  await captureScreen(page, 'lbo-mistake-step');
  await clickButton(page, 'New numbers');
  await clickButton(page, 'Start');
  await clickButton(page, 'Submit');
  await fillField(page, 'IRR', '0.2');
  await clickButton(page, 'Check answer');
  await captureScreen(page, 'lbo-answer-error');
});
