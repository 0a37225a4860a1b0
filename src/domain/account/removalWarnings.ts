import { formatCount } from '@/domain/text/formatCount';

/** The data that no account holds, and that removal from this device therefore destroys. */
export interface LocalOnlyData {
  pendingCount: number;
  dealNames: string[];
}

function formatDeals(dealNames: string[]): string {
  return `${formatCount(dealNames.length, 'deal sheet')} (${dealNames.join(', ')})`;
}

/** Returns `introduction`, followed by a warning that starts with `condition` if data would be lost. */
export function describeRemoval(
  introduction: string,
  condition: string,
  { pendingCount, dealNames }: LocalOnlyData,
): string {
  const losses: string[] = [];
  if (pendingCount > 0) losses.push(`${formatCount(pendingCount, 'change')} not yet synced`);
  if (dealNames.length > 0) losses.push(formatDeals(dealNames));
  if (losses.length === 0) return introduction;
  return `${introduction}\n\n${condition}, you lose ${losses.join(' and ')}.`;
}

/** `email` is that of the signed-in account, or null while signed out. */
export function describeFullDeletion(email: string | null, dealNames: string[]): string {
  const deals = dealNames.length > 0 ? `, and ${formatDeals(dealNames)}` : '';
  const account = email
    ? `It also deletes the account ${email}.`
    : 'If you have an account, sign in first to delete that too.';
  return [
    `This permanently deletes your pipeline, contacts, notes and progress${deals}. ${account}`,
    "It doesn't end a subscription. Cancel that in the store.",
  ].join('\n\n');
}
