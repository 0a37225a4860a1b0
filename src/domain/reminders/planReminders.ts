import { type AgendaItem } from '@/domain/agenda/agendaItem';
import { indexById } from '@/domain/collections/collections';

import { buildReminder, type Reminder } from './reminder';

/** iOS silently discards pending notifications beyond 64. */
const MAX_SCHEDULED_COUNT = 60;

interface ReminderInputs {
  items: readonly AgendaItem[];
  scheduledReminders: readonly Reminder[];
  isDiscreet: boolean;
  /**
   * Schedules unchanged reminders again. Android drops alarms on a force stop while still listing
   * them, and makes an alarm exact only if that permission is held when it is scheduled.
   */
  shouldRenewAll?: boolean;
  now: number;
}

interface ReminderPlan {
  idsToCancel: string[];
  /** Scheduling an id that is already pending replaces that reminder. */
  remindersToSchedule: Reminder[];
}

function areRemindersEqual(first: Reminder, second: Reminder | undefined): boolean {
  return first.time === second?.time && first.title === second.title && first.body === second.body;
}

/** Returns the changes that make the scheduled reminders equal the soonest 60 future ones. */
export function planReminders({
  items,
  scheduledReminders,
  isDiscreet,
  shouldRenewAll = false,
  now,
}: ReminderInputs): ReminderPlan {
  const reminders = items.map((item) => buildReminder(item, isDiscreet));
  const soonestReminders = reminders
    .filter((reminder) => reminder.time > now)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_SCHEDULED_COUNT);
  const remindersById = indexById(reminders);
  const soonestById = indexById(soonestReminders);
  const scheduledById = indexById(scheduledReminders);

  /** Android may deliver late. A late reminder stays, unless it would show a name that is now hidden. */
  function isAwaitingDelivery(scheduled: Reminder): boolean {
    const expected = remindersById.get(scheduled.id);
    if (scheduled.time > now) return false;
    return isDiscreet ? areRemindersEqual(scheduled, expected) : scheduled.time === expected?.time;
  }

  return {
    idsToCancel: scheduledReminders
      .filter((scheduled) => !soonestById.has(scheduled.id) && !isAwaitingDelivery(scheduled))
      .map((scheduled) => scheduled.id),
    remindersToSchedule: soonestReminders.filter(
      (reminder) => shouldRenewAll || !areRemindersEqual(reminder, scheduledById.get(reminder.id)),
    ),
  };
}
