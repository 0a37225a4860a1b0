export const SENIORITIES = ['Analyst', 'Associate', 'VP', 'Principal', 'Partner'] as const;
type Seniority = (typeof SENIORITIES)[number];

/** Builds a LinkedIn people search for the quoted `firmName` and the `seniority` keyword. */
export function buildPeopleSearchUrl(firmName: string, seniority: Seniority): string {
  const keywords = `"${firmName.replace(/["“”]/g, '')}" ${seniority}`;
  return `https://www.linkedin.com/search/results/people/?keywords=${encodeURIComponent(keywords)}`;
}
