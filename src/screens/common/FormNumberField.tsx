import { type ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { type TextFieldProps } from '@/components/TextField';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

import { FormTextField, type TextControlProps } from './FormTextField';

const UNIT_SYMBOLS: Record<NumberUnit, string> = { money: '$M', percent: '%', multiple: 'x' };

export function FormNumberField<Values extends FieldValues, ParsedValues>({
  unit,
  ...fieldProps
}: TextControlProps<Values, ParsedValues> & TextFieldProps & { unit: NumberUnit }): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      trailing={<AppText color="secondary">{UNIT_SYMBOLS[unit]}</AppText>}
      {...fieldProps}
    />
  );
}
