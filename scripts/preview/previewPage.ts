import { type Page } from '@playwright/test';

import { type FakeValues } from '@dev/fakes/fakeState';
import { type DataSet } from '@dev/sampleData/loadDataSet';

/** A Saturday morning in New York, so that sample data and dates look the same on every run. */
const PREVIEW_TIME = new Date('2027-01-09T10:00:00-05:00');

export interface PreviewOptions extends Partial<FakeValues> {
  data?: DataSet;
  seed?: string;
}

type Name = string | RegExp;

export function buildPreviewUrl(path: string, options: PreviewOptions = {}): string {
  const query = new URLSearchParams({ devMenu: 'hidden', ...options });
  return `/${path}${path.includes('?') ? '&' : '?'}${query}`;
}

/** Opens the screen at `path` with the clock at `PREVIEW_TIME`. The data is empty by default. */
export async function openPreview(
  page: Page,
  path: string,
  options: PreviewOptions = {},
): Promise<void> {
  await page.clock.install({ time: PREVIEW_TIME });
  await page.goto(buildPreviewUrl(path, { data: 'empty', ...options }));
  await page.getByRole('button').first().waitFor({ timeout: 90_000 });
}

export function clickButton(page: Page, name: Name): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickTab(page: Page, name: Name): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function clickRadio(page: Page, name: Name): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function clickCheckbox(page: Page, name: Name): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

export function fillField(page: Page, name: Name, text: string): Promise<void> {
  const options = { name, exact: true };
  return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}
