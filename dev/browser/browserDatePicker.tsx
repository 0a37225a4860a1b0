import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement } from 'react';

import { useColors } from '@/contexts/ThemeContext';
import { type DatePicker, type InlinePickerProps } from '@/services/datePicker/DatePicker';
import { radius, spacing } from '@/theme/spacing';
import { fonts } from '@/theme/typography';

function BrowserPicker({ mode, value, onChange }: InlinePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={format(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.field,
        font: `16px ${fonts.regular}`,
        color: colors.text,
        background: colors.surface,
        colorScheme: 'light dark',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = {
  presentation: 'inline',
  InlinePicker: BrowserPicker,
};
