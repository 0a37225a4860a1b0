import { NOW, parseTime } from '@tests/support/builders';

import { formatDateTime, formatDay } from '../formatDate';

it.each(['America/Los_Angeles', 'Australia/Melbourne'])(
  'shows January 12 as Jan 12 in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(formatDay('2027-01-12', NOW)).toBe('Jan 12');
  },
);

it.each([
  ['2027-01-09T23:30', 'Today, 11:30 PM'],
  ['2027-01-10T00:05', 'Tomorrow, 12:05 AM'],
  ['2026-12-18T09:00', 'Dec 18, 9:00 AM'],
  ['2028-01-14T09:00', 'Jan 14, 2028, 9:00 AM'],
])('formats %s as "%s"', (localTime, expected) => {
  expect(formatDateTime(parseTime(localTime), NOW)).toBe(expected);
});
