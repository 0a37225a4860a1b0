import { screen } from '@testing-library/react-native';

import { listLboAttempts } from '@/database/repositories/lboAttemptRepository';
import { NOW, YESTERDAY } from '@tests/support/builders';
import { doubleTapButton, pressButton } from '@tests/support/interactions';
import {
  buildGradedAttempt,
  buildRunningAttempt,
  createAttemptSeed,
} from '@tests/support/lboAttempts';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

describe('the list', () => {
  it('shows the kind, time limit, best time and last result of a prompt', async () => {
    await renderApp({
      path: 'paper-lbos',
      seed: createAttemptSeed(
        buildGradedAttempt({ id: 'earlier', startedAt: YESTERDAY, durationSec: 492 }),
        buildGradedAttempt({ answerIrr: 0.3 }),
      ),
    });

    expect(
      screen.getByLabelText('Classic five-year buyout, Basics · 10 min · Best 08:12, Missed'),
    ).toBeOnTheScreen();
  });

  it('opens the Paywall for the third prompt', async () => {
    await renderApp({ path: 'paper-lbos' });

    await pressButton('Paying down with a sweep, Cash sweep · 15 min · Premium');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });

  it('reopens a solution from the history', async () => {
    await renderApp({ path: 'paper-lbos', seed: createAttemptSeed(buildGradedAttempt()) });

    await pressButton('Classic five-year buyout, Today, 9:55 AM, Correct · 05:00');

    expect(screen.getByText('You said 2.5x')).toBeOnTheScreen();
  });

  it('hides an attempt whose prompt is not in the content', async () => {
    const attempt = { ...buildGradedAttempt(), lboId: 'paper-lbo-removed' };
    await renderApp({ path: 'paper-lbos', seed: createAttemptSeed(attempt) });

    expect(screen.getByText('Each attempt is kept here with its solution.')).toBeOnTheScreen();
  });

  it('times out an attempt while its runner is closed', async () => {
    const attempt = buildRunningAttempt({ startedAt: NOW - 595_000 });
    await renderApp({ path: 'paper-lbos', seed: createAttemptSeed(attempt) });

    await advanceTimers(5000);

    expect(screen.getByText('Timed out · 10:00')).toBeOnTheScreen();
  });
});

describe('a prompt', () => {
  it('starts one attempt on a double tap', async () => {
    const { database } = await renderApp({ path: 'paper-lbos/paper-lbo-classic' });

    await doubleTapButton('Start');

    expect(await database.read(listLboAttempts)).toHaveLength(1);
  });

  it('stays open if the attempt cannot be stored', async () => {
    const { setFakes } = await renderApp({ path: 'paper-lbos/paper-lbo-classic' });
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Start');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('shows a fallback for an unknown id', async () => {
    await renderApp({ path: 'paper-lbos/unknown' });

    expect(screen.getByText('This paper LBO is no longer here.')).toBeOnTheScreen();
  });
});
