/**
 * Matches text that a spreadsheet would evaluate as a formula, or read as a number and lose digits
 * of. Export prefixes it with an apostrophe. Leading apostrophes match too, so that is reversible.
 */
export const ESCAPED_CELL_PATTERN = /^'*(?:[=+\-@]|0\d+$|\d{12,}$)/;

/** Removes the apostrophe that export adds. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && ESCAPED_CELL_PATTERN.test(cell) ? cell.slice(1) : cell;
}
