import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { type PressHandler, Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps {
  label: string;
  /** The chosen value as text. The placeholder shows while it is absent or empty. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  onPress: PressHandler;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  /** Content below the control, such as shortcut chips. */
  children?: ReactNode;
}

/** A field that opens a picker. */
export function SelectField({
  label,
  value,
  placeholder = 'None',
  icon,
  error,
  hint,
  onPress,
  onClear,
  children,
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const text = value || placeholder;
  const canClear = Boolean(value) && onClear !== undefined;

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[inputStyles.frame, error !== undefined && inputStyles.invalid]}>
        <Touchable label={`${label}, ${text}`} onPress={onPress} style={styles.button}>
          {icon && <Icon name={icon} size={18} color="secondary" />}
          <AppText color={value ? 'neutral' : 'secondary'} isFlexible>
            {text}
          </AppText>
          {!canClear && <Icon name="chevron-down" size={18} color="secondary" />}
        </Touchable>
        {canClear && (
          <View style={inputStyles.accessory}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label={`Clear ${label.toLowerCase()}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
