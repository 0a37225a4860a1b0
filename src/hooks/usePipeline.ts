import { useContent } from '@/contexts/ContentContext';
import {
  getTrackedFirmIds,
  listEntrySummaries,
  listHeadhunterEntries,
} from '@/database/repositories/pipelineListRepository';
import {
  addPipelineEntry,
  deletePipelineEntry,
  findPipelineEntry,
  movePipelineEntry,
  updatePipelineEntry,
} from '@/database/repositories/pipelineRepository';
import { createFirmMatcher } from '@/domain/firms/createFirmMatcher';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type PipelineEntry, type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';
import { type EntryMove } from '@/domain/pipeline/pipelineRows';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, useDatabaseSnapshot } from './useDatabaseQuery';

export function useEntrySummaries(): EntrySummary[] | undefined {
  return useDatabaseQuery(['entrySummaries'], ['pipeline', 'contacts'], listEntrySummaries);
}

export function useTrackedFirmIds(): ReadonlySet<string> | undefined {
  return useDatabaseQuery(['trackedFirmIds'], ['pipeline'], getTrackedFirmIds);
}

export function useHeadhunterEntries(headhunterId: string): PipelineEntry[] | undefined {
  return useDatabaseQuery(['headhunterEntries', headhunterId], ['pipeline'], (context) =>
    listHeadhunterEntries(context, headhunterId),
  );
}

/** Returns null if `id` is null or its entry does not exist. */
export function usePipelineEntry(id: string | null): PipelineEntry | null | undefined {
  return useDatabaseQuery(['pipelineEntry', id], ['pipeline'], async (context) =>
    id === null ? null : findPipelineEntry(context, id),
  );
}

export function useEntrySnapshot(id: string): PipelineEntry | null | undefined {
  return useDatabaseSnapshot((context) => findPipelineEntry(context, id));
}

/** A custom name that is exactly a directory firm's name or alias is linked to that firm. */
export function useAddEntry(): Mutation<PipelineEntryValues, string> {
  const firms = useContent('firms');
  return useDatabaseMutation(['pipeline', 'contacts'], (context, values) => {
    const firm = values.firmId === null ? createFirmMatcher(firms)(values.firmName) : null;
    return addPipelineEntry(
      context,
      firm ? { ...values, firmId: firm.id, firmName: firm.name } : values,
    );
  });
}

export function useUpdateEntry(): Mutation<RecordEdit<PipelineEntry>> {
  return useDatabaseMutation(['pipeline', 'contacts'], updatePipelineEntry);
}

export function useMoveEntry(): Mutation<EntryMove> {
  return useDatabaseMutation(['pipeline'], movePipelineEntry);
}

export function useDeleteEntry(): Mutation<string> {
  return useDatabaseMutation(['pipeline', 'contacts', 'events'], deletePipelineEntry);
}
