import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { type SingleSelectProps } from './options';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.5}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.divider },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.background },
}));
