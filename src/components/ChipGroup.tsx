import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { Chip } from './Chip';
import { type SingleSelectProps } from './options';

interface ChipGroupProps<Value> extends SingleSelectProps<Value> {
  /** Scrolls in one line from edge to edge of the screen, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - SCREEN_MARGIN, animated: false });
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onLayout={option.value === value ? scrollToChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -spacing.xs,
  },
});
