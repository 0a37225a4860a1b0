import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from '../../scripts/preview/listAccessibilityViolations';
import { clickTab, openPreview } from '../../scripts/preview/previewPage';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every tab has labels and enough contrast in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openPreview(page, 'learn', { data: 'usual' });

    for (const name of ['Learn', 'Practice', 'Firms', 'Pipeline', 'Me']) {
      await clickTab(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      // A pressed tab is translucent for a moment.
      await expect.poll(() => listAccessibilityViolations(page), name).toEqual([]);
    }
  });
}
