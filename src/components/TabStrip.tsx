import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { type SingleSelectProps } from './options';
import { Touchable } from './Touchable';

/** Underlined tabs, for more labels than a `SegmentedControl` fits. They scroll when too wide. */
export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isSelectionInSecondHalf =
    options.findIndex((option) => option.value === value) >= options.length / 2;

  useEffect(() => {
    if (isSelectionInSecondHalf) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [isSelectionInSecondHalf]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.tabList}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText
                variant="smallStrong"
                color={isSelected ? 'neutral' : 'secondary'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  tabList: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.text },
}));
