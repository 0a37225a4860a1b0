import { format } from 'date-fns/format';

import { useContent } from '@/contexts/ContentContext';
import { getDayStart } from '@/domain/dates/calendarDay';

/** Returns the directory's as-of date and disclaimer. */
export function useDirectoryNotice(): string {
  const month = format(getDayStart(useContent('manifest').directoryDate), 'MMMM yyyy');
  return `As of ${month}. AUM bands mostly follow SEC filings and can differ from a firm's own figure. Hurdle is not affiliated with any firm.`;
}
