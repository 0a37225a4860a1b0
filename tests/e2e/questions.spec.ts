import { expect, test } from '@playwright/test';

import { answerMockQuestion } from '../../scripts/preview/answerMockQuestion';
import { clickButton, openPreview } from '../../scripts/preview/previewPage';

test('a whole mock interview ends in a summary and a retry of its weak answers', async ({
  page,
}) => {
  await openPreview(page, 'questions');
  await clickButton(page, 'Start mock interview');
  await clickButton(page, 'Start interview');

  for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
    await expect(page.getByText(`${questionNumber} of 10`, { exact: true })).toBeVisible();
    await answerMockQuestion(page, questionNumber <= 2 ? 'Weak' : 'Strong');
  }
  await expect(page.getByText('8 of 10 strong')).toBeVisible();

  await clickButton(page, 'Retry 2 weak answers');
  await answerMockQuestion(page, 'Strong');
  await answerMockQuestion(page, 'Weak');
  await clickButton(page, 'Done');

  await clickButton(page, 'Filter questions');
  await clickButton(page, 'Marked weak');
  await expect(page.getByText('1 question · Marked weak')).toBeVisible();
});

test('the list keeps its scroll position during a visit to a question', async ({ page }) => {
  await openPreview(page, 'questions');
  const row = page.getByRole('button', { name: /^Walk me through a deal you worked on/ });
  await page.getByRole('button', { name: /^Walk me through your resume/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  const expectedBounds = await row.boundingBox();

  await row.click();
  await clickButton(page, 'Reveal answer');
  await clickButton(page, 'Back');

  await expect.poll(() => row.boundingBox()).toEqual(expectedBounds);
});
