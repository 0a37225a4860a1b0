import { expect, test } from '@playwright/test';

import { answerMockQuestion } from '../../scripts/preview/answerMockQuestion';
import { clickButton, clickRadio, fillField, openPreview } from '../../scripts/preview/previewPage';

test("tomorrow's first round goes from the brief to a debrief and the next stage", async ({
  page,
}) => {
  await openPreview(page, 'pipeline/new');
  await fillField(page, 'Firm', 'KKR');
  await clickButton(page, 'Stage, Target');
  await clickButton(page, 'First round');
  await clickButton(page, 'Save');

  await clickButton(page, 'Add interview');
  await clickRadio(page, 'Tomorrow');
  await clickButton(page, 'Save');
  await clickButton(page, 'Interview, Tomorrow, 9:00 AM');

  await clickButton(page, 'Firm brief');
  await clickButton(page, /^Warm up, 5 questions/);
  for (let questionNumber = 1; questionNumber <= 5; questionNumber += 1) {
    await answerMockQuestion(page, 'Strong');
  }
  await expect(page.getByText('5 of 5 strong')).toBeVisible();
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await fillField(page, 'Debrief', 'They pushed on my exit multiple.');
  await clickButton(page, 'Move to stage');
  await clickButton(page, 'Modeling test');
  await clickButton(page, 'Firm brief');

  await expect(page.getByText('Megafund · Modeling test')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Earlier debriefs' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('They pushed on my exit multiple.')).toBeVisible();
});
