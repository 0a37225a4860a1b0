import { useMemo } from 'react';

import { useContent } from '@/contexts/ContentContext';
import {
  type EmployerOption,
  toEntryOption,
  toFirmOption,
  toHeadhunterOption,
} from '@/domain/contacts/employerOptions';

import { useEntrySummaries } from './usePipeline';

export function useFirmOptions(): EmployerOption[] {
  const firms = useContent('firms');
  return useMemo(() => firms.map(toFirmOption), [firms]);
}

/** Lists the candidate's custom firms, the directory's firms and the headhunters. */
export function useEmployerOptions(): EmployerOption[] {
  const entries = useEntrySummaries();
  const firmOptions = useFirmOptions();
  const headhunters = useContent('headhunters');

  return useMemo(() => {
    const customEntries = (entries ?? []).filter((entry) => entry.firmId === null);
    return [
      ...customEntries.map(toEntryOption),
      ...firmOptions,
      ...headhunters.map(toHeadhunterOption),
    ];
  }, [entries, firmOptions, headhunters]);
}
