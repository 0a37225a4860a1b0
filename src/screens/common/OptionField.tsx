import { type ReactElement } from 'react';

import { type SingleSelectProps } from '@/components/options';
import { SelectField } from '@/components/SelectField';
import { useSheet } from '@/contexts/SheetContext';

/** A field whose options open in a sheet. */
export function OptionField<Value>({
  label,
  options,
  value,
  onChange,
  onClear,
}: SingleSelectProps<Value> & { onClear?: () => void }): ReactElement {
  const { showActionSheet } = useSheet();

  async function handlePress(): Promise<void> {
    const selectedValue = await showActionSheet({ title: label, options, currentValue: value });
    if (selectedValue !== null) onChange(selectedValue);
  }

  return (
    <SelectField
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={handlePress}
      onClear={onClear}
    />
  );
}
