import { groupByKey } from '@/domain/collections/collections';
import { tokenizeText } from '@/domain/search/tokenizeText';

import { type Firm } from './firm';

const LEGAL_SUFFIXES = /( (llc|lp|llp|inc|ltd|limited|plc|co|corp|sa|ag|ab|gmbh))+$/;

/** Reduces a company name to a key that ignores case, punctuation, "The" and the legal form. */
export function getCompanyKey(name: string): string {
  const terms = tokenizeText(name).filter((term) => term !== 'and');
  return terms.join(' ').replace(/^the /, '').replace(LEGAL_SUFFIXES, '');
}

/**
 * Returns a function that finds the one firm whose name or alias equals a company name. It never
 * matches part of a name, and returns null when several firms qualify.
 */
export function createFirmMatcher(firms: readonly Firm[]): (name: string) => Firm | null {
  const keyedFirms = firms.flatMap((firm) =>
    [...new Set([firm.name, ...firm.aliases].map(getCompanyKey))].map((key) => ({ key, firm })),
  );
  const firmsByKey = groupByKey(keyedFirms, ({ key }) => key);

  return (name) => {
    const [match, ...otherMatches] = firmsByKey.get(getCompanyKey(name)) ?? [];
    return match && otherMatches.length === 0 ? match.firm : null;
  };
}
