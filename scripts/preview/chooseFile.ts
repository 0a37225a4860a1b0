import { type FileChooser, type Page } from '@playwright/test';

import { clickButton } from './previewPage';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export function createCsvFile(name: string, text: string): ChosenFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Clicks the button that opens the file picker, and picks `file`: a path or `createCsvFile`. */
export async function chooseFile(
  page: Page,
  file: ChosenFile,
  buttonName: string | RegExp = 'Choose a file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
