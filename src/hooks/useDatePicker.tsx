import { startOfMinute } from 'date-fns/startOfMinute';

import { PickerSheet } from '@/components/PickerSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import { type DateRequest } from '@/services/datePicker/DatePicker';

interface TimeRequest {
  title: string;
  mode: DateRequest['mode'];
  initialTime: number;
}

/** Returns a function that opens the native picker. It resolves to null if the candidate cancels. */
export function useDatePicker(): (request: TimeRequest) => Promise<number | null> {
  const { datePicker } = useServices();
  const { showSheet } = useSheet();

  function pickDate({ title, mode, initialTime }: TimeRequest): Promise<Date | null> {
    const initialDate = new Date(initialTime);
    if (datePicker.presentation === 'dialog')
      return datePicker.pickDate({ mode, value: initialDate });
    return showSheet<Date>({
      title,
      renderContent: (onSelect) => (
        <PickerSheet
          initialValue={initialDate}
          onConfirm={onSelect}
          renderPicker={(value, onChange) => (
            <datePicker.InlinePicker mode={mode} value={value} onChange={onChange} />
          )}
        />
      ),
    });
  }

  return async (request) => {
    const date = await pickDate(request);
    return date && startOfMinute(date).getTime();
  };
}
