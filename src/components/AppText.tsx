import { type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { MAX_FONT_SCALES, type TextVariant, typography } from '@/theme/typography';

/** `inverse` is for text on a fill of the primary color. */
export type TextColor = Tone | 'secondary' | 'inverse';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  isTabular?: boolean;
  /** Takes the remaining width of a row, and wraps within it. */
  isFlexible?: boolean;
}

export function useTextColor(color: TextColor): string {
  const colors = useColors();
  if (color === 'secondary') return colors.secondaryText;
  return color === 'inverse' ? colors.background : colors.tones[color].text;
}

export function AppText({
  variant = 'body',
  color = 'neutral',
  align,
  isTabular = false,
  isFlexible = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: useTextColor(color), textAlign: align },
        isTabular && styles.tabular,
        isFlexible ? styles.flexible : styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
