/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', ß: 'ss' };

/**
 * Splits `text` into search terms. Case, accents, apostrophes and periods are removed, and `&`
 * becomes `and`. Every search field and name comparison uses this one normalizer.
 */
export function tokenizeText(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f.'’‘`]/g, '')
    .replace(/[æđłøß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((term) => term !== '');
}
