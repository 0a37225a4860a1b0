/** Counts the whitespace-separated terms of `text` that contain a letter or a digit. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((term) => /[\p{L}\p{N}]/u.test(term)).length;
}
