import { expect, type Page } from '@playwright/test';

import { emulatePhone, SMALL_PHONE, USUAL_PHONE } from '../preview/emulatePhone';
import { listAccessibilityViolations } from '../preview/listAccessibilityViolations';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_CAPTURE_ATTEMPTS = 5;

/** Captures until two frames in a row are equal, so that no transition is caught halfway. */
async function captureStableFrame(page: Page, path: string): Promise<void> {
  let previousFrame = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

/**
 * Saves the current screen as screenshots/<width>/<name>.<light|dark>.png at both phone sizes, and
 * fails the run if axe finds a missing label or weak contrast.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const phone of [SMALL_PHONE, USUAL_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await captureStableFrame(page, `screenshots/${phone.width}/${name}.${colorScheme}.png`);
      if (phone === USUAL_PHONE)
        expect.soft(await listAccessibilityViolations(page), `${name}.${colorScheme}`).toEqual([]);
    }
  }
}
