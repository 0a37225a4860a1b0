import { useState } from 'react';

import { type PreviewRow } from '@/domain/csv/previewRow';

export interface RowSelection {
  isSelected: (row: PreviewRow) => boolean;
  setSelected: (rows: readonly PreviewRow[], isSelected: boolean) => void;
  resetSelection: () => void;
}

/** Stores the candidate's changes to the preselection, so that they persist across mappings. */
export function useRowSelection(): RowSelection {
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());

  return {
    isSelected: (row) => overrides.get(row.id) ?? row.isPreselected,
    setSelected: (rows, isSelected) =>
      setOverrides((current) => {
        const nextOverrides = new Map(current);
        for (const row of rows) nextOverrides.set(row.id, isSelected);
        return nextOverrides;
      }),
    resetSelection: () => setOverrides(new Map()),
  };
}
