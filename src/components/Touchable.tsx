import { type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useSingleFlight } from './hooks/useSingleFlight';

/** A press handler. If it returns a promise, further presses are ignored until that settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** What a screen reader announces. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = useSingleFlight(() => onPress());

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
