import { type Page, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';
import { answerMockQuestion } from '../preview/answerMockQuestion';
import {
  clickButton,
  clickCheckbox,
  clickRadio,
  fillField,
  openPreview,
} from '../preview/previewPage';

const MOCK_QUESTION_IDS = [
  'pe-lbo-five-year-return',
  'pe-fit-why-private-equity',
  'pe-lbo-ideal-candidate',
  'pe-lbo-irr-vs-moic',
];

async function selectStatusFilter(page: Page, label: string): Promise<void> {
  await clickButton(page, 'Filter questions');
  await clickButton(page, label);
}

test('the question list with progress', async ({ page }) => {
  await openPreview(page, 'questions', { data: 'usual' });
  await captureScreen(page, 'questions');
  await clickButton(page, 'Filter questions');
  await captureScreen(page, 'questions-filter-sheet');
  await clickButton(page, 'Marked weak');
  await captureScreen(page, 'questions-weak');
  await clickButton(page, 'Show all');
  await fillField(page, 'Search questions', 'unitranche');
  await captureScreen(page, 'questions-search');
});

test('empty question lists', async ({ page }) => {
  await openPreview(page, 'questions');
  await selectStatusFilter(page, 'Bookmarked');
  await captureScreen(page, 'questions-no-bookmarks');
  await selectStatusFilter(page, 'Marked weak');
  await captureScreen(page, 'questions-no-weak');
  await fillField(page, 'Search questions', 'zeppelin');
  await captureScreen(page, 'questions-no-results');
});

test('a category with every question seen', async ({ page }) => {
  await openPreview(page, 'questions?category=brain-teasers', { entitlement: 'active' });
  await clickButton(page, /^What is the angle/);
  for (let seenCount = 1; seenCount < 12; seenCount += 1) await clickButton(page, 'Skip');
  await clickButton(page, 'Back');
  await selectStatusFilter(page, 'Unseen');
  await captureScreen(page, 'questions-no-unseen');
});

test('a question', async ({ page }) => {
  await openPreview(page, 'questions?category=lbo-technicals');
  await clickButton(page, /^Would you rather make/);
  await captureScreen(page, 'question');
  await clickButton(page, 'Reveal answer');
  await captureScreen(page, 'question-answer');
  await page.getByRole('checkbox').first().click();
  await clickRadio(page, 'OK');
  await scrollToHeading(page, 'Key points you hit');
  await captureScreen(page, 'question-key-points');
});

test('a question with an example answer', async ({ page }) => {
  await openPreview(page, 'questions/pe-fit-walk-through-resume');
  await clickButton(page, 'Reveal answer');
  await captureScreen(page, 'question-example');
  await clickButton(page, 'Reveal follow-up answer');
  await fillField(page, 'Private note', 'Lead with the carve-out. Keep it under two minutes.');
  await scrollToHeading(page, 'Likely follow-up');
  await captureScreen(page, 'question-note');
});

test('the mock interview setup', async ({ page }) => {
  await openPreview(page, 'mock');
  await captureScreen(page, 'mock-setup');
  await clickButton(page, 'Clear');
  await captureScreen(page, 'mock-setup-empty');
  await clickCheckbox(page, 'Markets');
  await captureScreen(page, 'mock-setup-few');
});

test('a mock interview in progress', async ({ page }) => {
  await openPreview(page, `mock/${MOCK_QUESTION_IDS.join()}`);
  await captureScreen(page, 'mock-question');
  await clickButton(page, 'Reveal answer');
  await captureScreen(page, 'mock-answer');
  await clickButton(page, 'Close');
  await captureScreen(page, 'mock-leave');
});

test('a mock interview summary', async ({ page }) => {
  await openPreview(page, `mock/${MOCK_QUESTION_IDS.join()}`);
  for (const ratingLabel of ['Strong', 'Strong', 'Weak', 'OK']) {
    await page.clock.fastForward('01:15');
    await answerMockQuestion(page, ratingLabel);
  }
  await captureScreen(page, 'mock-summary');
  await scrollToHeading(page, 'Your answers');
  await captureScreen(page, 'mock-summary-answers');
});
