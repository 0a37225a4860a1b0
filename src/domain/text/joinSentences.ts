/** Joins the items that are strings, so that a caller can write `condition && sentence`. */
export function joinSentences(sentences: readonly (string | false | null | undefined)[]): string {
  return sentences.filter((sentence) => typeof sentence === 'string').join(' ');
}
