import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { EmptyCard } from '@/components/EmptyCard';
import { useTabBarClearance } from '@/components/hooks/useBottomClearance';
import { Column, Row } from '@/components/Layout';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type Stage, STAGE_LABELS } from '@/domain/pipeline/stage';
import { spacing } from '@/theme/spacing';

import { KanbanCard, type MoveListener } from './KanbanCard';

/** Includes the gap to the next column, which stays partly visible on a 320-point screen. */
export const COLUMN_WIDTH = 288;

/** About one card. Several columns are mounted at once, so each draws little ahead. */
const DRAW_DISTANCE = 120;

interface KanbanColumnProps {
  stage: Stage;
  entries: readonly EntrySummary[];
  onMoved: MoveListener;
}

export function KanbanColumn({ stage, entries, onMoved }: KanbanColumnProps): ReactElement {
  const paddingBottom = useTabBarClearance();
  return (
    <Column
      gap="md"
      role="group"
      aria-label={`${STAGE_LABELS[stage]} column`}
      style={styles.column}
    >
      <Row gap="sm">
        <AppText variant="rowTitle" role="heading">
          {STAGE_LABELS[stage]}
        </AppText>
        <Badge label={String(entries.length)} />
      </Row>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => <KanbanCard {...entry} onMoved={onMoved} />}
        ListEmptyComponent={<EmptyCard message="No firms at this stage." />}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, paddingRight: spacing.md, paddingTop: spacing.xs },
});
