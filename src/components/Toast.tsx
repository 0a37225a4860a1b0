import { type ReactElement } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

export interface ToastProps {
  message: string;
  tone: keyof typeof TOAST_ICONS;
}

/** Appears at the top, where the keyboard cannot cover it, and lets touches through. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(150)}
      style={[useStyles().toast, { top }]}
    >
      <Icon name={TOAST_ICONS[tone]} color={tone} />
      <AppText variant="smallStrong" isFlexible>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN - spacing.xs,
    right: SCREEN_MARGIN - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
