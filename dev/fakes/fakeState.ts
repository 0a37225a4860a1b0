import { z } from 'zod';

import { createEmitter, type Subscribe } from '@/domain/async/createEmitter';

/** The states of each fake. The first is the default. */
export const FAKE_OPTIONS = {
  network: ['online', 'offline'],
  entitlement: ['none', 'active', 'expired', 'restorable', 'failure'],
  plans: ['available', 'empty', 'failure', 'loading'],
  purchase: ['success', 'cancelled', 'pending', 'failure', 'loading'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  permissionAnswer: ['granted', 'denied'],
  externalApps: ['available', 'failure'],
  storage: ['available', 'writeFailure', 'readFailure', 'openFailure'],
  /** Read at launch. `unconfigured` is a build with no Firebase project. */
  cloud: ['emulators', 'unconfigured'],
  devMenu: ['visible', 'hidden'],
} as const;

export type FakeValues = { [Key in keyof typeof FAKE_OPTIONS]: (typeof FAKE_OPTIONS)[Key][number] };

export const FAKE_STATE_KEYS = Object.keys(FAKE_OPTIONS) as (keyof FakeValues)[];

/** The one store behind all fakes. The dev menu, the preview's URL and tests write to it. */
export interface FakeState {
  getValues: () => FakeValues;
  setValues: (changes: Partial<FakeValues>) => void;
  /** Reports the changes of each `setValues` call. */
  subscribe: Subscribe<Partial<FakeValues>>;
}

export function createFakeState(initialValues: Partial<FakeValues> = {}): FakeState {
  const defaultValues = Object.fromEntries(
    FAKE_STATE_KEYS.map((key) => [key, FAKE_OPTIONS[key][0]]),
  );
  let values = { ...defaultValues, ...initialValues } as FakeValues;
  const { subscribe, emit } = createEmitter<Partial<FakeValues>>();

  return {
    subscribe,
    getValues: () => values,
    setValues: (changes) => {
      values = { ...values, ...changes };
      emit(changes);
    },
  };
}

/** Throws if a value in `parameters` is not one of its fake's states. */
export function parseFakeValues(parameters: Record<string, string>): Partial<FakeValues> {
  const shape = Object.fromEntries(FAKE_STATE_KEYS.map((key) => [key, z.enum(FAKE_OPTIONS[key])]));
  return z.object(shape).partial().parse(parameters);
}
