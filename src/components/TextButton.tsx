import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/spacing';

import { AppText, type TextColor } from './AppText';
import { type PressHandler, Touchable } from './Touchable';

/** A labeled action that a component renders as a button. */
export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

export function TextButton({
  label,
  onPress,
  color,
  isDisabled,
}: LabeledAction & { color?: TextColor; isDisabled?: boolean }): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
