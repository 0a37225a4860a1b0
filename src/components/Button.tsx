import { type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

import { AppText, type TextColor, useTextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner. For network work only. */
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. In a wrapping row it wraps when it cannot fit. */
  isFlexible?: boolean;
}

/** In a narrower window, two buttons share a row only without their icons. */
const MIN_WIDTH_FOR_ROW_ICONS = 375;

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'inverse',
  secondary: 'neutral',
  destructive: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useTextColor(color);
  const isNarrowWindow = useWindowDimensions().width < MIN_WIDTH_FOR_ROW_ICONS;
  const hasIcons = !(isFlexible && isNarrowWindow);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {hasIcons && icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="rowTitle" color={color} align="center">
        {label}
      </AppText>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.text, borderColor: colors.text },
  secondary: { borderColor: colors.border },
  destructive: { backgroundColor: colors.tones.danger.tint, borderColor: colors.tones.danger.tint },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
}));
