import { type Page } from '@playwright/test';

export function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}
