import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/Layout';
import { spacing } from '@/theme/spacing';

const MIN_FIELD_WIDTH = 132;

/** Lays out short fields in two columns, or in one when the text is large. */
export function FieldGrid({ children }: PropsWithChildren): ReactElement {
  const minWidth = MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row align="flex-start" isWrapping style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { minWidth }]}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.lg },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
