import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifications } from '../createExpoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const LINK = { type: 'entry', id: 'firm-kkr' } as const;
const REMINDER = { id: 'entry:firm-kkr', time: 5000, title: 'Title', body: 'Body', link: LINK };
const REQUEST = {
  identifier: 'entry:firm-kkr',
  content: { title: 'Title', body: 'Body', sound: true, data: { time: 5000, link: LINK } },
  trigger: { type: 'date', date: 5000, channelId: 'reminders' },
};

beforeEach(() => jest.clearAllMocks());

it('schedules a reminder with a date trigger and its own identifier', async () => {
  await createExpoNotifications().scheduleReminder(REMINDER);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith(REQUEST);
});

it('reads a scheduled request back as the same reminder', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

  expect(await createExpoNotifications().getScheduledReminders()).toEqual([REMINDER]);
});

it('cancels a reminder by its identifier', async () => {
  await createExpoNotifications().cancelReminder('entry:firm-kkr');

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('entry:firm-kkr');
});

it('shows a reminder while the app is in the foreground', async () => {
  createExpoNotifications();

  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('creates the channel for the prompt on Android only', async () => {
  expo.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await createExpoNotifications().requestPermission();

  expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['reminders', { name: 'Reminders', importance: 6 }]], ios: [] }),
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the status %j as %s', async (status, permission) => {
  expo.getPermissionsAsync.mockResolvedValue(status);

  expect(await createExpoNotifications().getPermission()).toBe(permission);
});

it('reads a first refusal as denied although the system would ask again', async () => {
  expo.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createExpoNotifications().requestPermission()).toBe('denied');
});

it('reports once a launch tap that also arrives as an event', () => {
  const response = { notification: { request: REQUEST } };
  expo.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createExpoNotifications().subscribeToTaps(listener);
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[LINK]]);
});
