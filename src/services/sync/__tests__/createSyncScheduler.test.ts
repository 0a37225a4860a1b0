import { type FailureReason } from '@/domain/account/CloudError';
import { IDLE_STATUS } from '@/domain/sync/syncStatus';

import { createSyncScheduler } from '../createSyncScheduler';

/** Each sync takes the next of `failures`, and succeeds once they run out. */
function createScheduler(failures: (FailureReason | null)[] = []) {
  const syncSeconds: number[] = [];
  const scheduler = createSyncScheduler(async () => {
    syncSeconds.push(Date.now() / 1000);
    return { ...IDLE_STATUS, failure: failures.shift() ?? null };
  });
  return { ...scheduler, syncSeconds };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('syncs once, 3 seconds after the first of several edits', async () => {
  const { scheduleSyncAfterEdit, syncSeconds } = createScheduler();

  scheduleSyncAfterEdit();
  await jest.advanceTimersByTimeAsync(2000);
  scheduleSyncAfterEdit();
  await jest.runAllTimersAsync();

  expect(syncSeconds).toEqual([3]);
});

it('doubles the retry delay from 5 seconds up to 5 minutes', async () => {
  const { syncNow, syncSeconds } = createScheduler(Array(8).fill('unreachable'));

  await syncNow();
  await jest.runAllTimersAsync();

  expect(syncSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

it('resets the retry delay after a success', async () => {
  const { syncNow, syncSeconds } = createScheduler(['timeout', null, 'timeout']);
  await syncNow();
  await jest.runAllTimersAsync();

  await syncNow();
  await jest.runAllTimersAsync();

  expect(syncSeconds).toEqual([0, 5, 5, 10]);
});

it.each(['offline', 'accountDeleted'] as const)('does not retry after %s', async (failure) => {
  const { syncNow, syncSeconds } = createScheduler([failure]);

  await syncNow();
  await jest.runAllTimersAsync();

  expect(syncSeconds).toEqual([0]);
});
