import { groupByKey } from '@/domain/collections/collections';
import { type Employer, NO_EMPLOYER } from '@/domain/contacts/contact';
import { toEntryOption, toFirmOption, toHeadhunterOption } from '@/domain/contacts/employerOptions';
import { createFirmMatcher, getCompanyKey } from '@/domain/firms/createFirmMatcher';

import { type ImportContext } from './previewRow';

/**
 * Returns a function that links a company name to a directory firm, or else to the one custom
 * entry or headhunter with that name. Any other name stays text. Each name is matched only once.
 */
export function createEmployerMatcher({
  firms,
  entries,
  headhunters,
}: Omit<ImportContext, 'contacts'>): (company: string) => Employer {
  const matchFirm = createFirmMatcher(firms);
  const otherEmployersByKey = groupByKey(
    [
      ...entries.filter((entry) => entry.firmId === null).map(toEntryOption),
      ...headhunters.map(toHeadhunterOption),
    ].flatMap(({ names, employer }) => names.map((name) => ({ name, employer }))),
    ({ name }) => getCompanyKey(name) || null,
  );
  const cache = new Map<string, Employer>();

  function matchEmployer(company: string): Employer {
    const firm = matchFirm(company);
    if (firm) return toFirmOption(firm).employer;
    const [match, otherMatch] = otherEmployersByKey.get(getCompanyKey(company)) ?? [];
    return match && !otherMatch ? match.employer : { ...NO_EMPLOYER, company };
  }

  return (company) => {
    const employer = cache.get(company) ?? matchEmployer(company);
    cache.set(company, employer);
    return employer;
  };
}
