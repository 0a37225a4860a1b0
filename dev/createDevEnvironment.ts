import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createServices } from '@/services/createServices';
import { type Services } from '@/services/Services';
import { type Cloud } from '@/services/sync/Cloud';

import { browserDatePicker } from './browser/browserDatePicker';
import { browserFileSystem } from './browser/browserFileSystem';
import { consumeUrlParameters } from './browser/consumeUrlParameters';
import { createBrowserLinking } from './browser/createBrowserLinking';
import { createBrowserNotifications } from './browser/createBrowserNotifications';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeNetwork } from './fakes/createFakeNetwork';
import {
  createFakeState,
  FAKE_STATE_KEYS,
  type FakeState,
  parseFakeValues,
} from './fakes/fakeState';
import { openFallibleDatabase } from './fakes/openFallibleDatabase';
import { type DataSet, dataSetSchema, loadDataSet } from './sampleData/loadDataSet';

const FAKE_STATE_STORAGE_KEY = 'dev.fakeState';

export interface DevEnvironment {
  services: Services;
  fakeState: FakeState;
  replaceData: (dataSet: DataSet) => Promise<void>;
}

/** The state is stored, so that a fake purchase survives a reload. */
async function loadFakeState(overrides: Record<string, string>): Promise<FakeState> {
  const storedValues = JSON.parse((await AsyncStorage.getItem(FAKE_STATE_STORAGE_KEY)) ?? '{}');
  const fakeState = createFakeState(storedValues);
  fakeState.subscribe(
    () => void AsyncStorage.setItem(FAKE_STATE_STORAGE_KEY, JSON.stringify(fakeState.getValues())),
  );
  fakeState.setValues(parseFakeValues(overrides));
  return fakeState;
}

async function loadEmulatorCloud(): Promise<Cloud> {
  return (await import('./emulators/emulatorCloud')).emulatorCloud;
}

/** Builds the real services, then replaces billing, Firebase, the network and what a browser lacks. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const isBrowser = Platform.OS === 'web';
  const { data, seed, ...overrides } = isBrowser
    ? consumeUrlParameters(['data', 'seed', ...FAKE_STATE_KEYS])
    : {};
  const fakeState = await loadFakeState(overrides);
  const realServices = createServices();
  const database = await realServices.openDatabase();
  if (data) await loadDataSet(database, dataSetSchema.parse(data), seed ? Number(seed) : undefined);

  const services: Services = {
    ...realServices,
    billing: createFakeBilling(fakeState),
    loadCloud: fakeState.getValues().cloud === 'emulators' ? loadEmulatorCloud : null,
    network: createFakeNetwork(fakeState),
    openDatabase: () => openFallibleDatabase(database, fakeState),
    ...(isBrowser && {
      datePicker: browserDatePicker,
      fileSystem: browserFileSystem,
      linking: createBrowserLinking(fakeState),
      notifications: createBrowserNotifications(fakeState),
    }),
  };
  return { services, fakeState, replaceData: (dataSet) => loadDataSet(database, dataSet) };
}
