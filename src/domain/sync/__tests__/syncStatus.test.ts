import { NOW, parseTime } from '@tests/support/builders';

import { formatLastSync, formatSyncProgress } from '../syncStatus';

it.each([
  ['2027-01-09T10:00:20', 'Synced just now'],
  ['2027-01-09T09:58', 'Synced 2 minutes ago'],
  ['2027-01-09T08:30', 'Synced at 8:30 AM'],
  ['2027-01-07T08:30', 'Synced Jan 7'],
])('formats a sync at %s as "%s"', (time, expected) => {
  expect(formatLastSync(parseTime(time), NOW)).toBe(expected);
});

it('formats the progress of a push', () => {
  expect(formatSyncProgress({ phase: 'pushing', recordCount: 200, totalCount: 2000 })).toBe(
    'Sent 200 of 2,000 changes…',
  );
});
