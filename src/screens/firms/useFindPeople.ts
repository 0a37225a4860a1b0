import { useSheet } from '@/contexts/SheetContext';
import { buildPeopleSearchUrl, SENIORITIES } from '@/domain/firms/peopleSearch';
import { useExternalLinks } from '@/hooks/useExternalLinks';

export const FIND_PEOPLE_LABEL = 'Find people at this firm';

/** Returns a function that asks for a seniority and opens a LinkedIn search at the firm. */
export function useFindPeople(): (firmName: string) => Promise<void> {
  const { showActionSheet } = useSheet();
  const { openWebPage } = useExternalLinks();

  return async (firmName) => {
    const seniority = await showActionSheet({
      title: FIND_PEOPLE_LABEL,
      subtitle: 'Opens a LinkedIn search in your browser',
      options: SENIORITIES.map((value) => ({ value, label: value })),
      trailingIcon: 'open-outline',
    });
    if (seniority) await openWebPage(buildPeopleSearchUrl(firmName, seniority));
  };
}
