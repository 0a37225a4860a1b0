import { type Notifications } from '@/services/notifications/Notifications';

import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { type FakeState } from '../fakes/fakeState';

const POLL_INTERVAL_MS = 1000;

/** Delivers each reminder as a confirmation box. Confirming it counts as a tap. */
export function createBrowserNotifications(fakeState: FakeState): Notifications {
  const notifications = createFakeNotifications(fakeState);
  setInterval(() => {
    for (const { title, body, link } of notifications.deliverDueReminders()) {
      if (window.confirm(`${title}\n${body}`)) notifications.tapReminder(link);
    }
  }, POLL_INTERVAL_MS);
  return notifications;
}
