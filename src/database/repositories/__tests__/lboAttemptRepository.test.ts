import {
  answerLboAttempt,
  expireLboAttempts,
  finishLboAttempt,
  getNextLboDeadline,
  listLboAttempts,
  startLboAttempt,
} from '@/database/repositories/lboAttemptRepository';
import { getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { SKIPPED_ANSWERS } from '@/domain/lbo/attempts/answerParts';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { NOW, YESTERDAY } from '@tests/support/builders';
import {
  buildGradedAttempt,
  buildRunningAttempt,
  buildSubmittedAttempt,
  createAttemptSeed,
} from '@tests/support/lboAttempts';
import { openTestDatabase } from '@tests/support/openTestDatabase';

const CLASSIC_REQUEST = { paperLbo: getPaperLbo('classic'), isVariant: false };

async function openSeededDatabase(...attempts: LboAttempt[]) {
  const database = await openTestDatabase({ getTime: () => NOW });
  await database.write(createAttemptSeed(...attempts));
  return database;
}

describe('startLboAttempt', () => {
  it('returns the attempt that is already running', async () => {
    const database = await openSeededDatabase(buildRunningAttempt({ id: 'running' }));

    const id = await database.write((context) => startLboAttempt(context, CLASSIC_REQUEST));

    expect(id).toBe('running');
  });

  it('times out an expired attempt instead of resuming it', async () => {
    const database = await openSeededDatabase(buildRunningAttempt({ startedAt: YESTERDAY }));

    await database.write((context) => startLboAttempt(context, CLASSIC_REQUEST));

    expect(await database.read(listLboAttempts)).toMatchObject([
      { startedAt: YESTERDAY, timedOut: true },
      { startedAt: NOW, finishedAt: null },
    ]);
  });
});

describe('finishLboAttempt', () => {
  it('stores the elapsed time', async () => {
    const database = await openSeededDatabase(buildRunningAttempt({ startedAt: NOW - 95_000 }));

    await database.write((context) => finishLboAttempt(context, 'attempt'));

    expect(await database.read(listLboAttempts)).toMatchObject([
      { finishedAt: NOW, durationSec: 95, timedOut: false },
    ]);
  });

  it('leaves a finished attempt unchanged', async () => {
    const database = await openSeededDatabase(buildSubmittedAttempt({ durationSec: 42 }));

    await database.write((context) => finishLboAttempt(context, 'attempt'));

    expect(await database.read(listLboAttempts)).toMatchObject([{ durationSec: 42 }]);
  });
});

describe('expireLboAttempts', () => {
  it('leaves an attempt running until its deadline', async () => {
    const database = await openSeededDatabase(buildRunningAttempt());

    await database.write((context) => expireLboAttempts(context, NOW + 599_999));

    expect(await database.read(listLboAttempts)).toMatchObject([{ finishedAt: null }]);
  });
});

describe('answerLboAttempt', () => {
  it('keeps the first answers', async () => {
    const database = await openSeededDatabase(buildGradedAttempt());

    await database.write((context) => answerLboAttempt(context, 'attempt', SKIPPED_ANSWERS));

    expect(await database.read(listLboAttempts)).toMatchObject([{ answerIrr: 0.2 }]);
  });
});

describe('getNextLboDeadline', () => {
  it('returns the earliest deadline of the running attempts', async () => {
    const database = await openSeededDatabase(
      buildGradedAttempt({ id: 'finished' }),
      buildRunningAttempt({ id: 'longer', lboId: 'paper-lbo-cash-sweep' }),
      buildRunningAttempt(),
    );

    expect(await database.read(getNextLboDeadline)).toBe(NOW + 600_000);
  });
});
