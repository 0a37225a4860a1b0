import { AxeBuilder } from '@axe-core/playwright';
import { type Page } from '@playwright/test';

/** The axe rules that also hold on a phone: labels and contrast. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyzes in the page itself instead of opening a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(RULE_IDS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}
