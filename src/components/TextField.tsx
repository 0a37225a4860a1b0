import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

import { Field } from './Field';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or a button at the end of the field. */
  trailing?: ReactNode;
  /** Keeps a multiline field at its initial height, for a field that shares the screen with the keyboard. */
  hasFixedHeight?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  hasFixedHeight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            inputProps.multiline && styles.multiline,
            hasFixedHeight && styles.fixedHeight,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, maxHeight: 240, lineHeight: 22, textAlignVertical: 'top' },
  fixedHeight: { maxHeight: 112 },
});
