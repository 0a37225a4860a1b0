/** Joins two notes with a blank line, unless one already contains the other. */
export function mergeNotes(first: string, second: string): string {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n\n${second}`;
}
