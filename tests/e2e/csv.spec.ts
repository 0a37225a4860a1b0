import { expect, test } from '@playwright/test';

import { chooseFile } from '../../scripts/preview/chooseFile';
import { buildPreviewUrl, clickButton, openPreview } from '../../scripts/preview/previewPage';

test('an imported tracker can be exported and restored on an empty phone', async ({ page }) => {
  await openPreview(page, 'import');
  await chooseFile(page, 'tests/fixtures/import/tracker-semicolon.csv');
  await clickButton(page, 'Import 3 contacts');
  await expect(page.getByText('3 contacts imported')).toBeVisible();

  await page.goto(buildPreviewUrl('export'));
  const download = page.waitForEvent('download');
  await clickButton(page, 'Contacts, 3 contacts');
  const exportPath = await (await download).path();

  await page.goto(buildPreviewUrl('import', { data: 'empty' }));
  await chooseFile(page, exportPath);
  await clickButton(page, 'Import 3 contacts');
  await clickButton(page, 'View contacts');
  await clickButton(page, 'Bríd Sample, Associate · Bain Capital');

  await expect(page.getByText('=2+2', { exact: true })).toBeVisible();
});
