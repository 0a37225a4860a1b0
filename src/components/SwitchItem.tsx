import { type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme/spacing';

import { useAnimatedProgress } from './hooks/useAnimatedProgress';
import { type IconName } from './Icon';
import { ListItem } from './ListItem';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A row that is a switch across its whole width. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  const styles = useStyles();
  const position = useAnimatedProgress(Number(isOn));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * THUMB_TRAVEL }],
  }));

  return (
    <Touchable
      role="switch"
      label={itemProps.title}
      accessibilityHint={itemProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListItem
        {...itemProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.text },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.secondaryText,
  },
  activeThumb: { backgroundColor: colors.background },
}));
