import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { type FakeValues } from '@dev/fakes/fakeState';

import { createAttemptSeed } from './lboAttempts';
import { renderApp } from './renderApp';

/** Stores `attempt` and launches the app on its screen. */
export function renderLboAttempt(attempt: LboAttempt, fakes?: Partial<FakeValues>) {
  return renderApp({ path: `lbo-attempts/${attempt.id}`, seed: createAttemptSeed(attempt), fakes });
}
