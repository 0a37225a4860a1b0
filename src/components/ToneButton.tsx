import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { type PressHandler, Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;

interface ToneButtonProps {
  tone: Tone;
  label: string;
  caption?: string;
  /** Pass it, true or false, to make the button one of a set of radio buttons. */
  isSelected?: boolean;
  onPress: PressHandler;
}

/** One of a row of tinted buttons with which the candidate grades an answer. */
export function ToneButton({
  tone,
  label,
  caption,
  isSelected,
  onPress,
}: ToneButtonProps): ReactElement {
  const { tint, text } = useColors().tones[tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={caption === undefined ? label : `${label}, ${caption}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint, borderColor: isSelected ? text : tint }]}
    >
      <AppText variant="rowTitle" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="badge" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 2,
  },
});
