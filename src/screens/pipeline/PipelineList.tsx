import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import DraggableList from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { useTabBarClearance } from '@/components/hooks/useBottomClearance';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type PipelineRow } from '@/domain/pipeline/pipelineRows';
import { STAGE_LABELS } from '@/domain/pipeline/stage';
import { usePipelineRows } from '@/hooks/usePipelineRows';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { DraggableEntryCard } from './DraggableEntryCard';

/** Entries under stage headings. Dragging reorders a stage, and a drop in another stage moves there. */
export function PipelineList({ entries }: { entries: readonly EntrySummary[] }): ReactElement {
  const { rows, moveRow } = usePipelineRows(entries);
  const paddingBottom = useTabBarClearance();
  const listRef = useRef<FlatList<PipelineRow>>(null);
  useScrollToTop(listRef);

  function moveWithinStage(fromIndex: number, toIndex: number): void {
    if (rows[toIndex]?.kind === 'entry') void moveRow(fromIndex, toIndex);
  }

  return (
    <DraggableList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      onReorder={({ from, to }) => void moveRow(from, to)}
      renderItem={({ item: row, index }) =>
        row.kind === 'entry' ? (
          <DraggableEntryCard
            entry={row.entry}
            onMove={(offset) => moveWithinStage(index, index + offset)}
          />
        ) : (
          <AppText variant="label" color="secondary" role="heading" style={styles.heading}>
            {STAGE_LABELS[row.id]} · {row.entryCount}
          </AppText>
        )
      }
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
