import { type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/Icon';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { MIN_TOUCH_SIZE } from '@/theme/spacing';

import { EntryCard } from './EntryCard';

/** A drag that started after a quick tap had ended would never be released. */
const HANDLE_DELAY_MS = 100;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DraggableEntryCardProps {
  entry: EntrySummary;
  /** A screen reader's alternative to dragging. `offset` is −1 for up and 1 for down. */
  onMove: (offset: number) => void;
}

/** A drag starts from the handle, or from anywhere on the card after a long press. */
export function DraggableEntryCard({ entry, onMove }: DraggableEntryCardProps): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <EntryCard
      entry={entry}
      onLongPress={startDrag}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      accessory={
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${entry.id}`}
          delayLongPress={HANDLE_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="secondary" />
        </Pressable>
      }
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
