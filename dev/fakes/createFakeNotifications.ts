import { type RecordLink } from '@/domain/agenda/agendaItem';
import { createEmitter } from '@/domain/async/createEmitter';
import { type Reminder } from '@/domain/reminders/reminder';
import { type Notifications } from '@/services/notifications/Notifications';

import { type FakeState } from './fakeState';

interface FakeNotifications extends Notifications {
  /** Removes and returns the reminders that are due, as the system does on delivery. */
  deliverDueReminders: () => Reminder[];
  tapReminder: (link: RecordLink) => void;
}

export function createFakeNotifications(
  fakeState: FakeState,
  launchTap?: RecordLink,
): FakeNotifications {
  const remindersById = new Map<string, Reminder>();
  const taps = createEmitter<RecordLink>();

  return {
    getPermission: async () => fakeState.getValues().notificationPermission,
    async requestPermission() {
      const { permissionAnswer } = fakeState.getValues();
      fakeState.setValues({ notificationPermission: permissionAnswer });
      return permissionAnswer;
    },
    getScheduledReminders: async () => [...remindersById.values()],
    async scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      remindersById.delete(id);
    },
    // The fake keeps no reminder after delivering it.
    dismissDeliveredReminders: async () => undefined,
    subscribeToTaps(listener) {
      if (launchTap) listener(launchTap);
      return taps.subscribe(listener);
    },
    deliverDueReminders() {
      const dueReminders = [...remindersById.values()].filter(({ time }) => time <= Date.now());
      dueReminders.forEach(({ id }) => remindersById.delete(id));
      return dueReminders;
    },
    tapReminder: taps.emit,
  };
}
