import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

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

interface ProgressRingProps {
  count: number;
  total: number;
  /** Replaces a count of zero. */
  zeroIcon?: IconName;
}

/** Draws `count` out of `total`. Adjacent text must state the same figures for a screen reader. */
export function ProgressRing({ count, total, zeroIcon }: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        {count > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.tones.success.fill}
            strokeLinecap="round"
            strokeDasharray={`${Math.min(count / total, 1) * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
        )}
      </Svg>
      {count === 0 && zeroIcon ? (
        <Icon name={zeroIcon} size={24} />
      ) : (
        <AppText variant="title" allowFontScaling={false}>
          {count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
