import { z } from 'zod';

import { type Database } from '@/database/Database';
import { eraseAllData } from '@/database/eraseAllData';
import {
  updateDeviceSettings,
  updatePreferences,
} from '@/database/repositories/settingsRepository';
import { createSeededRandom } from '@/domain/random/random';

import { seedContacts } from './seedContacts';
import { type SeedContext } from './SeedContext';
import { seedDeals } from './seedDeals';
import { seedLboAttempts } from './seedLboAttempts';
import { seedPipeline } from './seedPipeline';
import { seedStudyProgress } from './seedStudyProgress';

/** `reset` is a fresh install, and `empty` is the same after onboarding. */
export const dataSetSchema = z.enum(['reset', 'empty', 'usual', 'large']);
export type DataSet = z.infer<typeof dataSetSchema>;

async function seedSampleData(context: SeedContext): Promise<void> {
  await updatePreferences(context, { targetCategories: ['megafund', 'middleMarket'] });
  await seedContacts(context, await seedPipeline(context));
  await seedStudyProgress(context);
  await seedLboAttempts(context);
  await seedDeals(context);
}

/** Replaces everything in `database`. The same `seed` gives the same records. */
export function loadDataSet(database: Database, dataSet: DataSet, seed = 1): Promise<void> {
  return database.write(async (context) => {
    await eraseAllData(context);
    if (dataSet === 'reset') return;
    await updateDeviceSettings(context, { isOnboarded: true });
    if (dataSet === 'empty') return;
    await seedSampleData({
      ...context,
      random: createSeededRandom(seed),
      scale: dataSet === 'large' ? 10 : 1,
    });
  });
}
