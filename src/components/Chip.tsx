import { type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: PressHandler;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  onLayout,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverse' : 'neutral';

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="smallStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
