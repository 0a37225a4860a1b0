import { type Database } from '@/database/Database';
import { listAgendaItems } from '@/database/repositories/agendaRepository';
import { getDeviceSettings } from '@/database/repositories/settingsRepository';
import { toCalendarDay } from '@/domain/dates/calendarDay';
import { planReminders } from '@/domain/reminders/planReminders';

import { type Notifications } from './Notifications';

/** Makes the scheduled notifications match the database. Nothing else schedules or cancels one. */
export async function reconcileReminders(
  database: Database,
  notifications: Notifications,
  options: { now: number; shouldRenewAll: boolean },
): Promise<void> {
  const { isOnboarded, notificationsOn, discreetReminders } =
    await database.read(getDeviceSettings);
  // After all data is deleted, delivered reminders would still show names.
  if (!isOnboarded) await notifications.dismissDeliveredReminders();

  const isEnabled = notificationsOn && (await notifications.getPermission()) === 'granted';
  const items = isEnabled
    ? await database.read((context) => listAgendaItems(context, toCalendarDay(options.now)))
    : [];

  const { idsToCancel, remindersToSchedule } = planReminders({
    items,
    scheduledReminders: await notifications.getScheduledReminders(),
    isDiscreet: discreetReminders,
    ...options,
  });
  await Promise.all(idsToCancel.map((id) => notifications.cancelReminder(id)));
  await Promise.all(
    remindersToSchedule.map((reminder) => notifications.scheduleReminder(reminder)),
  );
}
