import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import {
  clickButton,
  clickCheckbox,
  clickTab,
  fillField,
  openPreview,
} from '../preview/previewPage';

const FREE_CASE_PATH = 'cases/case-bramwick-pest-control';

test('a case against the clock', async ({ page }) => {
  await openPreview(page, 'cases');
  await captureScreen(page, 'cases-first-use');
  await clickButton(page, /^Bramwick/);
  await captureScreen(page, 'case-scenario');
  await clickButton(page, /^Start timer/);
  await clickTab(page, 'Deliverables');
  await clickCheckbox(page, /^A sources and uses/);
  await page.getByText('1 of 6', { exact: true }).waitFor();
  await captureScreen(page, 'case-deliverables');
  await clickButton(page, 'Back');
  await captureScreen(page, 'cases');
});

test('the strong answer and the mistakes', async ({ page }) => {
  await openPreview(page, FREE_CASE_PATH);
  await clickButton(page, /^Start timer/);
  await page.getByRole('timer').waitFor();
  await clickTab(page, 'Strong Answer');
  await captureScreen(page, 'case-answer-confirmation');
  await clickButton(page, 'Pause and show');
  await captureScreen(page, 'case-strong-answer');
  await clickButton(page, 'Resume timer');
  await page.getByText('Ground rules').waitFor();
  await page.clock.fastForward('45:00');
  await clickTab(page, 'Mistakes');
  await captureScreen(page, 'case-mistakes-timeout');
});

test('checking figures', async ({ page }) => {
  await openPreview(page, `${FREE_CASE_PATH}/check`);
  await fillField(page, 'Sponsor equity', '230');
  await fillField(page, 'Year 1 free cash flow', '14.5');
  await fillField(page, 'Exit net debt', '9..5');
  await clickButton(page, 'Check');
  await captureScreen(page, 'case-check-error');
  await fillField(page, 'Exit net debt', '95');
  await fillField(page, 'MOIC', '2.4');
  await clickButton(page, 'Check');
  await captureScreen(page, 'case-check');
});

test('the solution of a three-statement case', async ({ page }) => {
  await openPreview(page, 'cases/case-civiquill-software', { entitlement: 'active' });
  await clickTab(page, 'Strong Answer');
  await page.getByText('Projected statements').scrollIntoViewIfNeeded();
  await captureScreen(page, 'case-answer-key');
  await clickButton(page, /^Projected statements/);
  await captureScreen(page, 'case-statements');
  await page.getByText('252.8').scrollIntoViewIfNeeded();
  await captureScreen(page, 'case-statements-scrolled');
});
