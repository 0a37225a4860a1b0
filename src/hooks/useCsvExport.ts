import { useToday } from '@/contexts/ClockContext';
import { useContent } from '@/contexts/ContentContext';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { countExportRows, exportRecords } from '@/database/repositories/csvExportRepository';
import { type ExportKind } from '@/domain/csv/csvFields';
import { getExportFileName } from '@/domain/csv/formatCsv';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useExportRowCounts(): Record<ExportKind, number> | undefined {
  return useDatabaseQuery(['exportRowCounts'], ['pipeline', 'contacts'], countExportRows);
}

/** Returns a function that opens the share sheet with one CSV file. A failure shows a toast. */
export function useShareExport(): (kind: ExportKind) => Promise<void> {
  const { database } = useDatabase();
  const { fileSystem } = useServices();
  const headhunters = useContent('headhunters');
  const today = useToday();
  const showToast = useToast();

  return async (kind) => {
    try {
      const text = await database.read((context) => exportRecords(context, kind, headhunters));
      await fileSystem.shareCsvFile(getExportFileName(kind, today), text);
    } catch {
      showToast("Couldn't export that. Check your phone's storage and try again.", 'danger');
    }
  };
}
