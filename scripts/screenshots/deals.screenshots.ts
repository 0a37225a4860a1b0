import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';
import { emulatePhone, SMALL_PHONE } from '../preview/emulatePhone';
import { clickButton, fillField, openPreview } from '../preview/previewPage';

test('the first deal', async ({ page }) => {
  await openPreview(page, 'deals');
  await captureScreen(page, 'deals-empty');
  await clickButton(page, 'Add deal');
  await fillField(page, 'Revenue', '1,23,7');
  await clickButton(page, 'Save');
  await captureScreen(page, 'deal-form-invalid');
  await fillField(
    page,
    'Code name',
    'Project Northern Lights II, the carve-out of the industrial coatings subsidiary',
  );
  await fillField(page, 'Revenue', '');
  await clickButton(page, 'Save');
  await captureScreen(page, 'deal-empty');
  await clickButton(page, 'As an LBO');
  await captureScreen(page, 'deal-lbo-empty');
  await clickButton(page, 'Close');
  await clickButton(page, 'Quiz me');
  await captureScreen(page, 'deal-quiz-empty');
});

for (const data of ['empty', 'usual'] as const) {
  test(`the section on Practice with ${data} data`, async ({ page }) => {
    await openPreview(page, 'practice', { data });
    await page.getByRole('heading', { name: 'Readiness' }).waitFor();
    // The small phone needs the larger scroll offset, which a resize can only reduce.
    await emulatePhone(page, SMALL_PHONE);
    await scrollToHeading(page, 'My deals');
    await captureScreen(page, `deals-section-${data}`);
  });
}

test('the list', async ({ page }) => {
  await openPreview(page, 'deals', { data: 'usual' });
  await captureScreen(page, 'deals');
  await clickButton(page, /^Project Juniper/);
  await captureScreen(page, 'deal-partial');
});

test('a deal', async ({ page }) => {
  await openPreview(page, 'deals/sample-deal', { data: 'usual' });
  await captureScreen(page, 'deal');
  await page.getByText('Up to 11x.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deal-notes');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'deal-form');
  await clickButton(page, 'Delete deal');
  await captureScreen(page, 'deal-delete');
});

test('the quiz', async ({ page }) => {
  await openPreview(page, 'deals/sample-deal/quiz', { data: 'usual' });
  await captureScreen(page, 'deal-quiz');
  for (const answer of ['420', '85', '9', '880', '400', '20', '10.5']) {
    await fillField(page, 'Your answer', answer);
    await clickButton(page, 'Check');
    await clickButton(page, 'Next');
  }
  await fillField(page, 'Your answer', '5.5');
  await clickButton(page, 'Check');
  await captureScreen(page, 'deal-quiz-answer');
  await clickButton(page, 'See results');
  await captureScreen(page, 'deal-quiz-summary');
});

test('the LBO', async ({ page }) => {
  await openPreview(page, 'deals/sample-deal/lbo', { data: 'usual' });
  await captureScreen(page, 'deal-lbo');
  await fillField(page, 'Exit multiple', '1');
  await captureScreen(page, 'deal-lbo-total-loss');
  await clickButton(page, 'Reset');
  await fillField(page, 'Interest rate', '20');
  await page.keyboard.press('Enter');
  await page
    .getByText('These returns assume')
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'deal-lbo-warning');
  await fillField(page, 'Debt / EBITDA', '12');
  await captureScreen(page, 'deal-lbo-invalid');
  await clickButton(page, 'Reset');
  await page.getByText('Equity in', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'deal-lbo-bridge');
  await page.getByText('You sell at the end').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deal-lbo-assumptions');
});
