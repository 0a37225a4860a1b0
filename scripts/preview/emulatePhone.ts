import { type Page } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const USUAL_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };

/** Gives the page a phone's size and safe-area insets. */
export async function emulatePhone(
  page: Page,
  { insets, ...size }: typeof USUAL_PHONE,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}
