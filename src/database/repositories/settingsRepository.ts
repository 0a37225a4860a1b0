import { type Entitlement } from '@/domain/premium/entitlement';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/settings/deviceSettings';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/settings/preferences';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, saveRecords } from '../records';
import { deviceSettingsTable, preferencesTable } from '../schema/settingsTables';

const PREFERENCES_ID = 'preferences';

export async function getPreferences(context: ReadContext): Promise<Preferences> {
  return (await findRecord(context, preferencesTable, PREFERENCES_ID)) ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  context: WriteContext,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = await getPreferences(context);
  await saveRecords(context, preferencesTable, [
    { ...preferences, ...changes, id: PREFERENCES_ID },
  ]);
}

export async function getDeviceSettings({ orm }: ReadContext): Promise<DeviceSettings> {
  return (await orm.select().from(deviceSettingsTable).get()) ?? DEFAULT_DEVICE_SETTINGS;
}

/** Returns this installation's random id, and creates the settings row on first use. */
export async function ensureInstallationId({ orm, createId }: WriteContext): Promise<string> {
  const settings = await orm.select().from(deviceSettingsTable).get();
  if (settings) return settings.installationId;
  const installationId = createId();
  await orm.insert(deviceSettingsTable).values({ ...DEFAULT_DEVICE_SETTINGS, installationId });
  return installationId;
}

export async function updateDeviceSettings(
  context: WriteContext,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await ensureInstallationId(context);
  await context.orm.update(deviceSettingsTable).set(changes);
}

export function cacheEntitlement(
  context: WriteContext,
  entitlement: Entitlement | null,
): Promise<void> {
  return updateDeviceSettings(context, {
    premium: entitlement !== null,
    premiumExpiresAt: entitlement?.expiresAt ?? null,
    isPremiumExpiryEstimated: entitlement?.isExpiryEstimated ?? false,
  });
}
