import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { z } from 'zod';

const PRESET_HOUR = 9;

export const PAST_TIME_MESSAGE = 'Choose a future time.';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'Next week', dayCount: 7 },
] as const;

/** Returns 9:00 AM local time, `dayCount` days after `now`. */
export function getPresetTime(dayCount: number, now: number): number {
  const time = { hours: PRESET_HOUR, minutes: 0, seconds: 0, milliseconds: 0 };
  return set(addDays(now, dayCount), time).getTime();
}

/** Lists the shortcuts of a date field, each with its time. */
export function listPresetTimes(now: number): { label: string; value: number }[] {
  return PRESETS.map(({ label, dayCount }) => ({ label, value: getPresetTime(dayCount, now) }));
}

/** Rejects a past time unless it equals `storedTime`, so that an overdue record stays editable. */
export function createFollowUpSchema(
  storedTime: number | null,
  now: number,
): z.ZodNullable<z.ZodInt> {
  return z
    .int()
    .refine((time) => time === storedTime || time > now, PAST_TIME_MESSAGE)
    .nullable();
}
