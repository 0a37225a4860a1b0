import { type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { SwitchItem } from '@/components/SwitchItem';
import { useReminders } from '@/contexts/RemindersContext';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/hooks/useSettings';

import { RemindersBanner } from '../common/RemindersBanner';

/** Android 12 introduced the "Alarms & reminders" setting. */
const EXACT_ALARM_API_LEVEL = 31;

export function ReminderSettings(): ReactElement | null {
  const settings = useDeviceSettings();
  const updateSettings = useUpdateDeviceSettings();
  const { permission, requestPermission } = useReminders();
  const { openExactAlarmSettings } = useExternalLinks();
  if (!settings) return null;

  async function toggleReminders(notificationsOn: boolean): Promise<void> {
    await updateSettings({ notificationsOn });
    await requestPermission();
  }

  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;
  return (
    <Section title="Notifications" variant="label">
      {permission === 'denied' && <RemindersBanner />}
      <ListGroup>
        <SwitchItem
          icon="notifications-outline"
          title="Reminders"
          isOn={settings.notificationsOn}
          onChange={toggleReminders}
        />
        {settings.notificationsOn && (
          <SwitchItem
            icon="eye-off-outline"
            title="Discreet reminders"
            subtitle="Leaves names off your lock screen"
            isOn={settings.discreetReminders}
            onChange={(discreetReminders) => updateSettings({ discreetReminders })}
          />
        )}
        {settings.notificationsOn && hasExactAlarmSetting && (
          <ListItem
            icon="alarm-outline"
            title="Alarms & reminders"
            subtitle="Allow this, or Android may deliver a reminder up to an hour late"
            trailingIcon="open-outline"
            onPress={openExactAlarmSettings}
          />
        )}
      </ListGroup>
    </Section>
  );
}
