import { sql } from 'drizzle-orm';

import { type WriteContext } from './Database';
import { getDeviceSettings, updateDeviceSettings } from './repositories/settingsRepository';
import { deviceSettingsTable } from './schema/settingsTables';

/** Removes every row of every table except the migration journal. It leaves no tombstones. */
export async function eraseAllData({ orm }: WriteContext): Promise<void> {
  const tableNames = await orm.values<[string]>(
    sql`select name from sqlite_master where type = 'table' and name != '__drizzle_migrations' and name not glob 'sqlite_*'`,
  );
  for (const [tableName] of tableNames) {
    await orm.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}

/** Erases everything except the device settings, which include the cached entitlement. */
export async function eraseUserRecords(context: WriteContext): Promise<void> {
  const settings = await getDeviceSettings(context);
  await eraseAllData(context);
  // Under the old installation id, a new review count would overwrite the one in the account.
  const installationId = context.createId();
  await context.orm.insert(deviceSettingsTable).values({ ...settings, installationId });
}

/** Erases everything except the cached entitlement, which returns the app to onboarding. */
export async function resetInstallation(context: WriteContext): Promise<void> {
  const { premium, premiumExpiresAt, isPremiumExpiryEstimated } = await getDeviceSettings(context);
  await eraseAllData(context);
  await updateDeviceSettings(context, { premium, premiumExpiresAt, isPremiumExpiryEstimated });
}
