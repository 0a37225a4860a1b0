import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { groupByKey } from '@/domain/collections/collections';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type Stage, STAGES } from '@/domain/pipeline/stage';
import { SCREEN_MARGIN } from '@/theme/spacing';

import { COLUMN_WIDTH, KanbanColumn } from './KanbanColumn';

/** One column per stage. It opens at the first stage that has an entry, and follows a moved card. */
export function KanbanBoard({ entries }: { entries: readonly EntrySummary[] }): ReactElement {
  const entriesByStage = groupByKey(entries, (entry) => entry.stage);
  const [initialIndex, setInitialIndex] = useState(() =>
    STAGES.findIndex((stage) => entriesByStage.has(stage)),
  );
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Stage>>(null);
  useScrollToTop(listRef);

  const scrollToMovedCard = useCallback(
    (previousStage: Stage, stage: Stage) => {
      const index = STAGES.indexOf(stage);
      // An animated scroll mounts every column that it passes, so a distant column is shown at once.
      const isAdjacent = Math.abs(index - STAGES.indexOf(previousStage)) === 1;
      // The list renders nothing at offset 0 while its initial index is a later column.
      if (index === 0) setInitialIndex(0);
      listRef.current?.scrollToIndex({ index, animated: isAdjacent && !isMotionReduced });
    },
    [isMotionReduced],
  );

  return (
    <FlatList
      ref={listRef}
      testID="kanban-board"
      horizontal
      data={STAGES}
      keyExtractor={(stage) => stage}
      renderItem={({ item: stage }) => (
        <KanbanColumn
          stage={stage}
          entries={entriesByStage.get(stage) ?? []}
          onMoved={scrollToMovedCard}
        />
      )}
      getItemLayout={(_stages, index) => ({
        index,
        length: COLUMN_WIDTH,
        offset: COLUMN_WIDTH * index,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={2}
      snapToInterval={COLUMN_WIDTH}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.board}
    />
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: SCREEN_MARGIN },
});
