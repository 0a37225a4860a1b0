import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { Column } from './Layout';

interface PickerSheetProps<Value> {
  initialValue: Value;
  renderPicker: (value: Value, onChange: (value: Value) => void) => ReactElement;
  onConfirm: (value: Value) => void;
}

/** The content of a sheet that edits one value and applies it on Done. */
export function PickerSheet<Value>({
  initialValue,
  renderPicker,
  onConfirm,
}: PickerSheetProps<Value>): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Column gap="lg">
      {renderPicker(value, setValue)}
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Column>
  );
}
