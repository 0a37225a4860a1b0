import { buildEvent, NOW, parseTime } from '@tests/support/builders';

import { areEventsOverlapping, formatCountdown } from '../eventTiming';

const NINE_TO_TEN = buildEvent({ startsAt: parseTime('2027-01-10T09:00'), durationMinutes: 60 });

it.each([
  ['starts during it', 'interview', '09:59', true],
  ['starts as it ends', 'interview', '10:00', false],
  ['has no duration and starts 15 minutes before it', 'interview', '08:45', true],
  ['is a deadline during it', 'offerDeadline', '09:30', false],
] as const)(
  'decides the overlap with an event that %s',
  (_description, kind, time, isOverlapping) => {
    const event = buildEvent({ kind, startsAt: parseTime(`2027-01-10T${time}`) });

    expect(areEventsOverlapping(NINE_TO_TEN, event)).toBe(isOverlapping);
  },
);

it.each([
  ['2027-01-09T10:00', 'Expired'],
  ['2027-01-09T15:20', '5 hr 20 min left'],
  ['2027-01-12T12:00', '3 days left'],
])('counts down to %s as "%s"', (localTime, expected) => {
  expect(formatCountdown(parseTime(localTime), NOW)).toBe(expected);
});
