import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type FirmCategory } from '@/domain/firms/firm';
import { type PipelineView } from '@/domain/settings/deviceSettings';

import { recordColumns } from './recordColumns';

/** At most one row. */
export const preferencesTable = sqliteTable('preferences', {
  ...recordColumns,
  dailyGoal: integer().notNull(),
  targetCategories: text({ mode: 'json' }).$type<FirmCategory[]>().notNull(),
});

/** At most one row. It never syncs. */
export const deviceSettingsTable = sqliteTable('device_settings', {
  installationId: text().primaryKey(),
  isOnboarded: integer({ mode: 'boolean' }).notNull(),
  pipelineView: text().$type<PipelineView>().notNull(),
  notificationsOn: integer({ mode: 'boolean' }).notNull(),
  discreetReminders: integer({ mode: 'boolean' }).notNull(),
  premium: integer({ mode: 'boolean' }).notNull(),
  premiumExpiresAt: integer(),
  isPremiumExpiryEstimated: integer({ mode: 'boolean' }).notNull(),
});
