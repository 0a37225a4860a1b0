import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { chooseFile, createCsvFile } from '../preview/chooseFile';
import { clickButton, clickRadio, openPreview } from '../preview/previewPage';

const FIXTURE_DIRECTORY = 'tests/fixtures/import';

test('export', async ({ page }) => {
  await openPreview(page, 'export', { data: 'usual' });
  await captureScreen(page, 'export');
});

test('first use and unreadable files', async ({ page }) => {
  await openPreview(page, 'export');
  await captureScreen(page, 'export-empty');
  await clickButton(page, 'Import from CSV');
  await captureScreen(page, 'import');
  await chooseFile(page, `${FIXTURE_DIRECTORY}/no-header.csv`);
  await captureScreen(page, 'import-no-header');
  const file = createCsvFile('coffee chats.csv', 'Who,Title,Email\nSam Sample,VP,sam@example.com');
  await chooseFile(page, file, 'Choose another file');
  await captureScreen(page, 'import-no-name-column');
});

test('a LinkedIn file', async ({ page }) => {
  await openPreview(page, 'import');
  await chooseFile(page, `${FIXTURE_DIRECTORY}/linkedin-connections.csv`);
  await captureScreen(page, 'import-linkedin');
  await clickButton(page, /^Columns/);
  await captureScreen(page, 'import-columns');
  await clickButton(page, /^Position/);
  await captureScreen(page, 'import-column-sheet');
});

test('a pipeline file', async ({ page }) => {
  await openPreview(page, 'import');
  await chooseFile(page, `${FIXTURE_DIRECTORY}/pipeline.csv`);
  await captureScreen(page, 'import-pipeline');
  await clickRadio(page, /^Errors/);
  await captureScreen(page, 'import-errors');
  await clickButton(page, 'Import 3 firms');
  await captureScreen(page, 'import-complete');
  await chooseFile(page, `${FIXTURE_DIRECTORY}/pipeline.csv`, 'Import another file');
  await captureScreen(page, 'import-duplicates');
});

test('ambiguous dates', async ({ page }) => {
  await openPreview(page, 'import');
  await chooseFile(page, `${FIXTURE_DIRECTORY}/pipeline-ambiguous-dates.csv`);
  await captureScreen(page, 'import-date-order');
});

test('an import in progress', async ({ page }) => {
  const names = Array.from({ length: 5000 }, (_, index) => `Person ${index}`);
  await openPreview(page, 'import');
  await chooseFile(page, createCsvFile('people.csv', ['Name,Firm', ...names].join('\n')));
  // SQLite runs in a worker, so dropping its messages from 40% on holds the bar for the capture.
  await page.evaluate(() => {
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(postMessage, worker, parameters) {
        const bar = document.querySelector('[aria-label="Import progress"]');
        if (Number(bar?.ariaValueNow ?? 0) < 40) Reflect.apply(postMessage, worker, parameters);
      },
    });
  });
  await clickButton(page, 'Import 5,000 contacts');
  await page.getByText(/^[23],\d00 of 5,000$/).waitFor();
  await captureScreen(page, 'import-progress');
});
