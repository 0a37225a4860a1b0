import { type Database } from '@/database/Database';
import { type RecordLink } from '@/domain/agenda/agendaItem';
import { createEmitter } from '@/domain/async/createEmitter';
import { bundledContent } from '@/services/content/bundledContent';
import { type PickedFile } from '@/services/fileSystem/FileSystem';
import { type LifecycleEvent } from '@/services/lifecycle/Lifecycle';
import { type Services } from '@/services/Services';
import { createFakeBilling } from '@dev/fakes/createFakeBilling';
import { createFakeLinking } from '@dev/fakes/createFakeLinking';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';
import { createFakeNotifications } from '@dev/fakes/createFakeNotifications';
import { type FakeState } from '@dev/fakes/fakeState';
import { openFallibleDatabase } from '@dev/fakes/openFallibleDatabase';

import { createMemoryCloud } from './createMemoryCloud';

export interface LaunchOptions {
  /** The path of the link that launches the app, such as `pipeline`. */
  path?: string;
  /** The reminder whose tap launches the app. */
  launchTap?: RecordLink;
}

export function createTestServices(
  database: Database,
  fakeState: FakeState,
  { path, launchTap }: LaunchOptions,
) {
  const cloud = createMemoryCloud();
  return {
    billing: createFakeBilling(fakeState),
    bundledContent,
    datePicker: {
      presentation: 'dialog',
      pickDate: jest.fn(async (): Promise<Date | null> => null),
    },
    fileSystem: {
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      shareCsvFile: jest.fn<Promise<void>, [fileName: string, text: string]>(async () => undefined),
      removeCachedFiles: jest.fn(async () => undefined),
    },
    haptics: { playFeedback: jest.fn() },
    lifecycle: createEmitter<LifecycleEvent>(),
    linking: createFakeLinking(fakeState, path ? `hurdle://${path}` : null),
    loadCloud: jest.fn(async () => cloud),
    network: createFakeNetwork(fakeState),
    notifications: createFakeNotifications(fakeState, launchTap),
    openDatabase: () => openFallibleDatabase(database, fakeState),
  } satisfies Services;
}
