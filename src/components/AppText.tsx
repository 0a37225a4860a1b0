import { type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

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
  allowFontScaling = true,
  maxFontSizeMultiplier: maxScale = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight } = typography[variant];
  // Android caps the font size but not the line height, so text at its cap is sized here.
  const cappedSize =
    allowFontScaling && maxScale && PixelRatio.getFontScale() > maxScale
      ? { fontSize: fontSize * maxScale, lineHeight: lineHeight * maxScale }
      : null;

  return (
    <Text
      allowFontScaling={allowFontScaling && cappedSize === null}
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        cappedSize,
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
