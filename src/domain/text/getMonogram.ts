const MAX_ACRONYM_LENGTH = 3;
const IGNORED_WORDS = new Set(['the', 'and', 'of']);

/** Returns a short leading acronym (`KKR`, `HIG`), or else the initials of the first two words. */
export function getMonogram(name: string): string {
  const words = name
    .replace(/[.'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word.toLowerCase()));
  const [firstWord = '?'] = words;
  const isAcronym = firstWord.length <= MAX_ACRONYM_LENGTH && firstWord === firstWord.toUpperCase();
  if (isAcronym) return firstWord;
  return words
    .slice(0, 2)
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
}
