import { type ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '@/components/TextField';

export interface TextControlProps<Values extends FieldValues, ParsedValues> {
  control: Control<Values, unknown, ParsedValues>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a form. With `returnKeyType="next"`, the return key moves the focus on. */
export function FormTextField<Values extends FieldValues, ParsedValues>({
  control,
  name,
  returnKeyType = 'next',
  ...fieldProps
}: TextControlProps<Values, ParsedValues> & TextFieldProps): ReactElement {
  const hasNextField = returnKeyType === 'next';
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          returnKeyType={returnKeyType}
          submitBehavior={hasNextField ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={hasNextField ? () => KeyboardController.setFocusTo('next') : undefined}
          {...fieldProps}
        />
      )}
    />
  );
}
