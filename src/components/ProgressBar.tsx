import { type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { radius } from '@/theme/spacing';

import { useAnimatedProgress } from './hooks/useAnimatedProgress';

interface ProgressBarProps {
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  tone?: Tone | 'muted';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function ProgressBar({
  label,
  progress,
  tone = 'neutral',
  isFlexible,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = tone === 'muted' ? colors.secondaryText : colors.tones[tone].fill;
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
      style={[styles.track, isFlexible && styles.flexible]}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.pill },
  flexible: { flex: 1 },
}));
