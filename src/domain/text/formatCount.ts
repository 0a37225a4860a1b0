/** Formats an integer with thousands separators: `5,000`. */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats a count with its noun: `1 card`, `2 cards`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
