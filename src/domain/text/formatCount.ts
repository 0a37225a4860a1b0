import { formatNumber } from '@/domain/numbers/formatNumber';

/** Formats a count with its noun: `1 card`, `2 cards`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
