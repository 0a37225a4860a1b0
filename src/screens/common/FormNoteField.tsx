import { type ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { NoteField } from '@/components/NoteField';

import { type TextControlProps } from './FormTextField';

export function FormNoteField<Values extends FieldValues, ParsedValues>({
  control,
  name,
  ...fieldProps
}: TextControlProps<Values, ParsedValues> & {
  label: string;
  placeholder: string;
  autoFocus?: boolean;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <NoteField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
