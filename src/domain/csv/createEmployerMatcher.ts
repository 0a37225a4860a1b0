import { type Employer, NO_EMPLOYER } from '@/domain/contacts/contact';
import { toEntryOption, toFirmOption, toHeadhunterOption } from '@/domain/contacts/employerOptions';
import { createCompanyMatcher, getCompanyKey } from '@/domain/firms/companyName';
import { createFirmMatcher } from '@/domain/firms/createFirmMatcher';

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
  const customEntries = entries.filter((entry) => entry.firmId === null);
  const matchOtherOption = createCompanyMatcher(
    [...customEntries.map(toEntryOption), ...headhunters.map(toHeadhunterOption)],
    (option) => option.names,
  );
  const cache = new Map<string, Employer>();

  function matchEmployer(company: string): Employer {
    const unlinkedEmployer = { ...NO_EMPLOYER, company };
    if (getCompanyKey(company) === '') return unlinkedEmployer;
    const firm = matchFirm(company);
    const option = firm ? toFirmOption(firm) : matchOtherOption(company);
    return option?.employer ?? unlinkedEmployer;
  }

  return (company) => {
    const employer = cache.get(company) ?? matchEmployer(company);
    cache.set(company, employer);
    return employer;
  };
}
