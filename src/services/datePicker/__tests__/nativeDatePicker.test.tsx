import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { IosInlinePicker, pickAndroidDate } from '../nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const INITIAL_DATE = new Date('2027-01-10T09:00');
const PICKED_DAY = new Date('2027-01-14T09:00');
const PICKED_TIME = new Date('2027-01-14T16:30');

beforeEach(() => openDialog.mockReset());

it('asks on Android for the date, and then for the time on that date', async () => {
  openDialog.mockImplementation(({ mode, onValueChange }) =>
    onValueChange({}, mode === 'date' ? PICKED_DAY : PICKED_TIME),
  );

  expect(await pickAndroidDate({ mode: 'datetime', value: INITIAL_DATE })).toBe(PICKED_TIME);
  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', value: INITIAL_DATE }],
    [{ mode: 'time', value: PICKED_DAY }],
  ]);
});

it('skips the time step when the date step is dismissed', async () => {
  openDialog.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await pickAndroidDate({ mode: 'datetime', value: INITIAL_DATE })).toBeNull();
  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports the date chosen in the iOS picker', () => {
  const onChange = jest.fn();
  render(<IosInlinePicker mode="datetime" value={INITIAL_DATE} onChange={onChange} />);

  (DateTimePicker as jest.Mock).mock.lastCall[0].onValueChange({}, PICKED_TIME);

  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});
