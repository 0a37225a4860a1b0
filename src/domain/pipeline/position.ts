/** The gap between adjacent positions. It allows 20 insertions at one index before a renumbering. */
export const POSITION_STEP = 2 ** 20;

/**
 * Returns a position that sorts at `index` among the ascending `positions`, or null when its two
 * neighbors have no integer between them.
 */
export function getPositionAtIndex(positions: readonly number[], index: number): number | null {
  const previous = positions[index - 1];
  const next = positions[index];
  if (previous === undefined) return (next ?? POSITION_STEP) - POSITION_STEP;
  if (next === undefined) return previous + POSITION_STEP;
  return next - previous > 1 ? Math.floor((previous + next) / 2) : null;
}
