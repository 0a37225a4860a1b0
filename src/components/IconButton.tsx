import { type ReactElement } from 'react';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '@/theme/spacing';

import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'outlined' | 'filled' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { outlined: 'neutral', filled: 'inverse', plain: 'secondary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.text },
  plain: {},
}));
