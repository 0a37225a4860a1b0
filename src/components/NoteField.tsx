import { type ReactElement, useState } from 'react';

import { formatNumber } from '@/domain/numbers/formatNumber';
import { getNoteLimit } from '@/domain/text/textLimits';

import { TextField, type TextFieldProps } from './TextField';

const COUNTER_THRESHOLD = 0.9;

interface NoteFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'error' | 'autoFocus' | 'hasFixedHeight'
> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A multiline field with a counter near its limit. An edit over the limit is refused, never cut. */
export function NoteField({
  value,
  onChangeText,
  error,
  ...fieldProps
}: NoteFieldProps): ReactElement {
  const [limitError, setLimitError] = useState<string>();
  const limit = getNoteLimit(value);
  const isNearLimit = value.length >= limit * COUNTER_THRESHOLD;

  function handleChangeText(text: string): void {
    // A merged note can already exceed `limit`, and shortening it must stay possible.
    if (text.length > limit && text.length > value.length) {
      setLimitError(
        `That would make this note ${formatNumber(text.length)} characters, so it wasn't added. The limit is ${formatNumber(limit)}.`,
      );
      return;
    }
    setLimitError(undefined);
    onChangeText(text);
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      value={value}
      onChangeText={handleChangeText}
      error={limitError ?? error}
      hint={isNearLimit ? `${formatNumber(value.length)} of ${formatNumber(limit)}` : undefined}
    />
  );
}
