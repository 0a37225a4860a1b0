import { type RecordLink } from '@/domain/agenda/agendaItem';
import { type Subscribe } from '@/domain/async/createEmitter';
import { type Reminder } from '@/domain/reminders/reminder';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Lists the reminders that have not been delivered. */
  getScheduledReminders(): Promise<Reminder[]>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Removes delivered reminders from the notification center. */
  dismissDeliveredReminders(): Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. */
  subscribeToTaps: Subscribe<RecordLink>;
}
