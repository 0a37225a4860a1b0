import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/spacing';

const MIN_FIELD_WIDTH = 132;

/** Lays out short fields in two columns, or in one when the text is large. */
export function FieldGrid({ children }: PropsWithChildren): ReactElement {
  const minWidth = MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { minWidth }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xl },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
