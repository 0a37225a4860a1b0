import { type Database, type WriteContext } from '@/database/Database';
import { saveRecords } from '@/database/records';
import {
  updateDeviceSettings,
  updatePreferences,
} from '@/database/repositories/settingsRepository';
import { contactTable, outreachTable } from '@/database/schema/contactTables';
import { cardProgressTable } from '@/database/schema/flashcardTables';
import { interviewEventTable, pipelineEntryTable } from '@/database/schema/pipelineTables';
import { type Contact } from '@/domain/contacts/contact';
import { type Outreach } from '@/domain/contacts/outreach';
import { type InterviewEvent } from '@/domain/events/interviewEvent';
import { type CardProgress } from '@/domain/flashcards/cardState';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { type DeviceSettings } from '@/domain/settings/deviceSettings';
import { type Preferences } from '@/domain/settings/preferences';

import { openTestDatabase } from './openTestDatabase';

export interface SeedRecords {
  pipelineEntries?: PipelineEntry[];
  contacts?: Contact[];
  outreach?: Outreach[];
  events?: InterviewEvent[];
  cardProgress?: CardProgress[];
  preferences?: Partial<Preferences>;
  deviceSettings?: Partial<DeviceSettings>;
  /** Writes any other records. */
  seed?: (context: WriteContext) => Promise<unknown>;
}

export function seedDatabase(database: Database, records: SeedRecords) {
  return database.write(async (context) => {
    await saveRecords(context, pipelineEntryTable, records.pipelineEntries ?? []);
    await saveRecords(context, contactTable, records.contacts ?? []);
    await saveRecords(context, outreachTable, records.outreach ?? []);
    await saveRecords(context, interviewEventTable, records.events ?? []);
    await saveRecords(context, cardProgressTable, records.cardProgress ?? []);
    if (records.preferences) await updatePreferences(context, records.preferences);
    if (records.deviceSettings) await updateDeviceSettings(context, records.deviceSettings);
    await records.seed?.(context);
  });
}

export async function openSeededDatabase(records: SeedRecords) {
  const database = await openTestDatabase();
  await seedDatabase(database, records);
  return database;
}
