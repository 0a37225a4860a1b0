import {
  getDeviceSettings,
  getPreferences,
  updateDeviceSettings,
  updatePreferences,
} from '@/database/repositories/settingsRepository';
import { type DeviceSettings } from '@/domain/settings/deviceSettings';
import { type Preferences } from '@/domain/settings/preferences';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePreferences(): Preferences | undefined {
  return useDatabaseQuery(['preferences'], ['preferences'], getPreferences);
}

export function useUpdatePreferences(): Mutation<Partial<Preferences>> {
  return useDatabaseMutation(['preferences'], updatePreferences);
}

export function useDeviceSettings(): DeviceSettings | undefined {
  return useDatabaseQuery(['deviceSettings'], ['deviceSettings'], getDeviceSettings);
}

export function useUpdateDeviceSettings(): Mutation<Partial<DeviceSettings>> {
  return useDatabaseMutation(['deviceSettings'], updateDeviceSettings);
}

export function useCompleteOnboarding(): Mutation<Preferences> {
  return useDatabaseMutation(['preferences', 'deviceSettings'], async (context, preferences) => {
    await updatePreferences(context, preferences);
    await updateDeviceSettings(context, { isOnboarded: true });
  });
}
