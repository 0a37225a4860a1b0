import { type Page } from '@playwright/test';

import { clickButton, clickRadio } from './previewPage';

/** Reveals the current answer, ticks its first key point, rates it and moves on. */
export async function answerMockQuestion(page: Page, ratingLabel: string): Promise<void> {
  await clickButton(page, 'Reveal answer');
  await page.getByRole('checkbox').first().click();
  await clickRadio(page, ratingLabel);
  await clickButton(page, /^(Next question|See summary)$/);
}
