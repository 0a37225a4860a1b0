import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { type Services } from '@/services/Services';
import { createFakeState, type FakeValues } from '@dev/fakes/fakeState';

import { NOW } from './builders';
import { createTestServices, type LaunchOptions } from './createTestServices';
import { openTestDatabase } from './openTestDatabase';
import { type SeedRecords, seedDatabase } from './seedDatabase';

/** Longer than a screen transition, and than the delay of an autosave. */
const IDLE_DURATION_MS = 600;

export interface RenderOptions extends LaunchOptions, SeedRecords {
  now?: number;
  fakes?: Partial<FakeValues>;
  serviceOverrides?: Partial<Services>;
}

export function installFakeTimers(now = NOW) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Runs the timers and promises of the next `milliseconds`. */
export async function advanceTimers(milliseconds = IDLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Launches the real app, already onboarded, on an in-memory database and fake timers that start at
 * `now`. It returns the services for assertions.
 */
export async function renderApp({
  now,
  fakes,
  serviceOverrides,
  path,
  launchTap,
  ...records
}: RenderOptions = {}) {
  installFakeTimers(now);
  const database = await openTestDatabase();
  await seedDatabase(database, {
    ...records,
    deviceSettings: { isOnboarded: true, ...records.deviceSettings },
  });
  const fakeState = createFakeState(fakes);
  const services = createTestServices(database, fakeState, { path, launchTap });

  async function launchApp() {
    render(<App services={{ ...services, ...serviceOverrides }} />);
    await screen.findAllByText(/./);
    await advanceTimers();
  }

  await launchApp();
  return {
    ...services,
    database,
    async setFakes(changes: Partial<FakeValues>) {
      await act(async () => fakeState.setValues(changes));
    },
    /** Sends the app to the background and brings it back at `time`. */
    async resumeApp(time = Date.now()) {
      await act(async () => services.lifecycle.emit('background'));
      jest.setSystemTime(time);
      await act(async () => services.lifecycle.emit('foreground'));
    },
    /** Closes the app and launches it at `time`, with the same database and link. */
    async restartApp(time = Date.now()) {
      await act(async () => screen.unmount());
      jest.setSystemTime(time);
      await launchApp();
    },
  };
}
