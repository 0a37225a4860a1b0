import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useReminders } from '@/contexts/RemindersContext';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useDeviceSettings } from '@/hooks/useSettings';

/** Shows while the candidate wants reminders but the system does not allow them. */
export function RemindersBanner(): ReactElement | null {
  const { permission, requestPermission } = useReminders();
  const { openAppSettings } = useExternalLinks();
  const settings = useDeviceSettings();

  if (!settings?.notificationsOn || permission === undefined || permission === 'granted')
    return null;
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon="notifications-outline"
        title="Never miss a follow-up"
        message="Get a reminder when one is due."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Reminders are off"
      message="Your dates are still saved."
      action={{ label: 'Open settings', onPress: openAppSettings }}
    />
  );
}
