import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { getDeviceSettings } from '@/database/repositories/settingsRepository';
import { createSerialQueue } from '@/domain/async/createSerialQueue';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { type NotificationPermission } from '@/services/notifications/Notifications';
import { reconcileReminders } from '@/services/notifications/reconcileReminders';

import { createRequiredContext } from './createRequiredContext';
import { type Resource, useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const REMINDER_RESOURCES: readonly Resource[] = [
  'pipeline',
  'contacts',
  'events',
  'deviceSettings',
];

interface RemindersContextValue {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, unless it has been answered or reminders are switched off. */
  requestPermission: () => Promise<void>;
}

const [RemindersContext, useReminders] =
  createRequiredContext<RemindersContextValue>('RemindersContext');
export { useReminders };

/** Reconciles reminders at launch, on foreground, after an edit or a sync, and after the prompt. */
export function RemindersProvider({ children }: PropsWithChildren): ReactElement {
  const { notifications } = useServices();
  const { database, subscribeToChanges } = useDatabase();
  const showToast = useToast();
  const [permission, setPermission] = useState<NotificationPermission>();
  const [enqueueTask] = useState(createSerialQueue);

  const refreshReminders = useCallback(
    ({ shouldRenewAll = false } = {}) =>
      enqueueTask(async () => {
        setPermission(await notifications.getPermission());
        await reconcileReminders(database, notifications, { now: Date.now(), shouldRenewAll });
      }).catch(() => showToast("Couldn't update your reminders. Your dates are saved.", 'danger')),
    [database, enqueueTask, notifications, showToast],
  );

  useLifecycleEvent('foreground', () => refreshReminders({ shouldRenewAll: true }));
  useEffect(() => {
    void refreshReminders({ shouldRenewAll: true });
    return subscribeToChanges(({ resources }) => {
      if (resources.some((resource) => REMINDER_RESOURCES.includes(resource)))
        void refreshReminders();
    });
  }, [refreshReminders, subscribeToChanges]);

  const value = useMemo(
    (): RemindersContextValue => ({
      permission,
      async requestPermission() {
        const { notificationsOn } = await database.read(getDeviceSettings);
        if (!notificationsOn || permission !== 'undetermined') return;
        await notifications.requestPermission();
        await refreshReminders();
      },
    }),
    [database, notifications, permission, refreshReminders],
  );

  return <RemindersContext value={value}>{children}</RemindersContext>;
}
