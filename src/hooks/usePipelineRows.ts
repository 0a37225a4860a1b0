import { useMemo, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import {
  buildPipelineRows,
  getDroppedEntryMove,
  type PipelineRow,
} from '@/domain/pipeline/pipelineRows';

import { useHaptics } from './useHaptics';
import { useMoveEntry } from './usePipeline';

interface PipelineRows {
  rows: PipelineRow[];
  moveRow: (fromIndex: number, toIndex: number) => Promise<void>;
}

/** A moved row shows at its new index while the move is saved, and returns if the save fails. */
export function usePipelineRows(entries: readonly EntrySummary[]): PipelineRows {
  const moveEntry = useMoveEntry();
  const playFeedback = useHaptics();
  const storedRows = useMemo(() => buildPipelineRows(entries), [entries]);
  const [pendingRows, setPendingRows] = useState<PipelineRow[] | null>(null);
  const rows = pendingRows ?? storedRows;

  async function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    playFeedback('impact');
    setPendingRows(reorderItems(rows, fromIndex, toIndex));
    await moveEntry(getDroppedEntryMove(rows, fromIndex, toIndex));
    setPendingRows(null);
  }

  return { rows, moveRow };
}
