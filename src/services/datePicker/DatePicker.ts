import { type ComponentType } from 'react';

export interface DateRequest {
  mode: 'date' | 'datetime';
  value: Date;
}

export interface InlinePickerProps extends DateRequest {
  onChange: (date: Date) => void;
}

/** Android shows dialogs of its own. iOS provides a view, which the app puts in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; pickDate: (request: DateRequest) => Promise<Date | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
