import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';

const SIZE = 76;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** Draws `progress`, from 0 to 1, around its children. Adjacent text must state the same figure. */
export function ProgressRing({
  progress,
  children,
}: PropsWithChildren<{ progress: number }>): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.tones.success.fill}
            strokeLinecap="round"
            strokeDasharray={`${Math.min(progress, 1) * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
