import { groupByKey } from '@/domain/collections/collections';
import { tokenizeText } from '@/domain/search/tokenizeText';

const LEGAL_SUFFIXES = /( (llc|lp|llp|inc|ltd|limited|plc|co|corp|sa|ag|ab|gmbh))+$/;

/** Reduces a company name to a key that ignores case, punctuation, "The" and the legal form. */
export function getCompanyKey(name: string): string {
  const terms = tokenizeText(name).filter((term) => term !== 'and');
  // A name with no letter or digit is its own key.
  return terms.join(' ').replace(/^the /, '').replace(LEGAL_SUFFIXES, '') || name;
}

/**
 * Returns a function that finds the one item with a name whose key equals that of `companyName`.
 * It never matches part of a name, and returns null when several items qualify.
 */
export function createCompanyMatcher<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
): (companyName: string) => Item | null {
  const keyedItems = items.flatMap((item) =>
    [...new Set(getNames(item).map(getCompanyKey))].map((key) => ({ key, item })),
  );
  const itemsByKey = groupByKey(keyedItems, ({ key }) => key);

  return (companyName) => {
    const [match, otherMatch] = itemsByKey.get(getCompanyKey(companyName)) ?? [];
    return match && !otherMatch ? match.item : null;
  };
}
