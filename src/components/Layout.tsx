import { type ReactElement } from 'react';
import { type FlexAlignType, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/spacing';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...viewProps }: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  isWrapping = false,
  style,
  ...layoutProps
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
