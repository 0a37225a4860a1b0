import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupedList, type GroupedListProps, type ScrollHandle } from '@/components/GroupedList';
import { useTabBarClearance } from '@/components/hooks/useBottomClearance';
import { Column } from '@/components/Layout';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

interface DirectoryListProps<Item> extends GroupedListProps<Item> {
  /** The search field and filters, fixed above the list. */
  controls: ReactNode;
  footnote: string;
}

export function DirectoryList<Item extends { id: string }>({
  controls,
  footnote,
  ...listProps
}: DirectoryListProps<Item>): ReactElement {
  const listRef = useRef<ScrollHandle>(null);
  useScrollToTop(listRef);

  return (
    <>
      <Column gap="md" style={styles.controls}>
        {controls}
      </Column>
      <GroupedList
        {...listProps}
        ref={listRef}
        bottomPadding={useTabBarClearance()}
        footer={
          <AppText variant="caption" color="secondary" style={styles.footnote}>
            {footnote}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  footnote: { marginTop: spacing.md },
});
