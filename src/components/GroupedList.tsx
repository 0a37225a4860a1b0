import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef } from 'react';

import { SCREEN_MARGIN } from '@/theme/spacing';

import { useBottomClearance } from './hooks/useBottomClearance';
import { ListGroupRow } from './ListGroupRow';

export interface ScrollHandle {
  scrollToTop: () => void;
}

export interface GroupedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  /** Shown below the rows, and only when there are rows. */
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to the top when this changes. Pass the current query and filters. */
  filterKey?: string;
  bottomPadding?: number;
  ref?: Ref<ScrollHandle>;
}

/** A virtualized list drawn as one grouped card, with the screen's margins. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  emptyState,
  filterKey,
  bottomPadding,
  ref,
}: GroupedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const bottomClearance = useBottomClearance();

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
  }));
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListGroupRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </ListGroupRow>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={items.length > 0 ? footer : null}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomPadding ?? bottomClearance,
      }}
    />
  );
}
