import { groupByKey } from '@/domain/collections/collections';

import { type EntrySummary } from './entrySummary';
import { type Stage, STAGES } from './stage';

/** One row of the pipeline list: the heading of a stage, or an entry under it. */
export type PipelineRow =
  | { kind: 'heading'; id: Stage; entryCount: number }
  | { kind: 'entry'; id: string; entry: EntrySummary };

export interface EntryMove {
  entryId: string;
  stage: Stage;
  /** The index among the other entries of `stage`. */
  index: number;
}

/** Flattens `entries`, which are sorted by position, into rows. Empty stages have no heading. */
export function buildPipelineRows(entries: readonly EntrySummary[]): PipelineRow[] {
  const entriesByStage = groupByKey(entries, (entry) => entry.stage);
  return STAGES.flatMap((stage): PipelineRow[] => {
    const stageEntries = entriesByStage.get(stage);
    if (!stageEntries) return [];
    return [
      { kind: 'heading', id: stage, entryCount: stageEntries.length },
      ...stageEntries.map((entry) => ({ kind: 'entry' as const, id: entry.id, entry })),
    ];
  });
}

/** Returns the move for a row dragged from `fromIndex` to `toIndex`. It joins the heading above it. */
export function getDroppedEntryMove(
  rows: readonly PipelineRow[],
  fromIndex: number,
  toIndex: number,
): EntryMove {
  const draggedRow = rows[fromIndex];
  if (draggedRow?.kind !== 'entry') {
    throw new RangeError(`fromIndex must be the index of an entry row, received ${fromIndex}`);
  }
  // A drop above the first heading counts as a drop directly below it.
  const rowsAbove = rows.filter((row) => row !== draggedRow).slice(0, Math.max(toIndex, 1));
  let move: EntryMove = { entryId: draggedRow.id, stage: draggedRow.entry.stage, index: 0 };
  for (const row of rowsAbove) {
    move =
      row.kind === 'heading'
        ? { ...move, stage: row.id, index: 0 }
        : { ...move, index: move.index + 1 };
  }
  return move;
}
