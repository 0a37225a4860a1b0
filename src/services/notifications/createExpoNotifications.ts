import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { RECORD_LINK_TYPES, type RecordLink } from '@/domain/agenda/agendaItem';
import { type Reminder } from '@/domain/reminders/reminder';

import { type NotificationPermission, type Notifications } from './Notifications';

const CHANNEL_ID = 'reminders';

/** The time is repeated in the payload because iOS returns a date trigger as an interval. */
const payloadSchema = z.object({
  time: z.number(),
  link: z.object({ type: z.enum(RECORD_LINK_TYPES), id: z.string() }),
});

function parseReminder({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): Reminder | null {
  const { data: payload } = payloadSchema.safeParse(content.data);
  if (!payload) return null;
  return { ...payload, id: identifier, title: content.title ?? '', body: content.body ?? '' };
}

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminder({ id, time, title, body, link }: Reminder): Promise<void> {
  await ensureChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { time, link } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (link: RecordLink) => void): () => void {
  let lastTapKey: string | undefined;

  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const reminder = response && parseReminder(response.notification.request);
    if (!reminder) return;
    ExpoNotifications.clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    const tapKey = `${reminder.id}@${reminder.time}`;
    if (tapKey !== lastTapKey) listener(reminder.link);
    lastTapKey = tapKey;
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android suppresses the banner of a notification without a sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android still reports `canAskAgain` after a first refusal.
  let hasPrompted = false;

  function toPermission(
    status: ExpoNotifications.NotificationPermissionsStatus,
  ): NotificationPermission {
    if (status.granted) return 'granted';
    return status.canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      const status = await ExpoNotifications.requestPermissionsAsync();
      hasPrompted = true;
      return toPermission(status);
    },
    async getScheduledReminders() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseReminder(request) ?? []);
    },
    scheduleReminder,
    cancelReminder: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismissDeliveredReminders: () => ExpoNotifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
