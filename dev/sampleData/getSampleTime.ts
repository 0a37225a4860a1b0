import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the local `hour`, which may be fractional, of the day `dayOffset` days from `now`. */
export function getSampleTime(now: number, dayOffset: number, hour: number): number {
  return addMinutes(startOfDay(addDays(now, dayOffset)), hour * 60).getTime();
}
