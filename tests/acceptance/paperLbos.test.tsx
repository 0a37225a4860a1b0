import { screen, within } from '@testing-library/react-native';

import { listLboAttempts } from '@/database/repositories/lboAttemptRepository';
import { NOW, TOMORROW } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import {
  buildGradedAttempt,
  buildRunningAttempt,
  createAttemptSeed,
} from '@tests/support/lboAttempts';
import { advanceTimers, renderApp } from '@tests/support/renderApp';
import { renderLboAttempt } from '@tests/support/renderLboAttempt';

const TIMED_OUT_ATTEMPT = { timedOut: true, durationSec: 600, finishedAt: NOW + 600_000 };

describe('the timer', () => {
  it('auto-submits from 10 seconds left, marks the timeout and shows the solution', async () => {
    const { database, resumeApp } = await renderLboAttempt(buildRunningAttempt());
    await resumeApp(NOW + 590_000);
    expect(screen.getByRole('timer')).toHaveTextContent('00:10');

    await advanceTimers(10_000);
    expect(await database.read(listLboAttempts)).toMatchObject([TIMED_OUT_ATTEMPT]);

    await pressButton('Skip');
    expect(screen.getByText('1. Size the equity check')).toBeOnTheScreen();
  });

  it('starts only when Start is tapped', async () => {
    const { resumeApp } = await renderApp({ path: 'paper-lbos/paper-lbo-classic' });
    await resumeApp(NOW + 120_000);

    await pressButton('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  it('resumes after a restart', async () => {
    const { restartApp } = await renderLboAttempt(buildRunningAttempt());

    await restartApp(NOW + 138_000);

    expect(screen.getByRole('timer')).toHaveTextContent('07:42');
  });

  it.each(['lbo-attempts/attempt', 'paper-lbos', 'learn'])(
    'stores a timeout that passed while the app was closed, on a launch at %s',
    async (path) => {
      const { database, restartApp } = await renderApp({
        path,
        seed: createAttemptSeed(buildRunningAttempt()),
      });

      await restartApp(TOMORROW);

      expect(await database.read(listLboAttempts)).toMatchObject([TIMED_OUT_ATTEMPT]);
    },
  );

  it('asks for the answer after expiring in the background', async () => {
    const { resumeApp } = await renderLboAttempt(buildRunningAttempt());

    await resumeApp(TOMORROW);
    await advanceTimers();

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });
});

describe('an attempt', () => {
  it('keeps its scratch notes through a restart', async () => {
    const { restartApp } = await renderLboAttempt(buildRunningAttempt());
    await pressButton('Notes');
    await enterText('Scratch notes', 'EV **1,000**');

    await restartApp();

    expect(screen.getByText('EV **1,000**')).toBeOnTheScreen();
  });

  it('compares each answer with the correct one', async () => {
    await renderLboAttempt(buildRunningAttempt());

    await pressButton('Submit');
    await enterText('IRR', '20,5');
    await enterText('MOIC', '2.8x');
    await pressButton('Check answer');

    expect(screen.getByLabelText('IRR 19.9%, You said 20.5%, Correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('MOIC 2.48x, You said 2.8x, Missed')).toBeOnTheScreen();
  });

  it('stores different assumptions for new numbers', async () => {
    const { database } = await renderLboAttempt(buildGradedAttempt());

    await pressButton('New numbers');
    await pressButton('Start');

    const [original, variant] = await database.read(listLboAttempts);
    expect(variant?.isVariant).toBe(true);
    expect(variant?.problem.assumptions).not.toEqual(original?.problem.assumptions);
  });

  it('opens the first step at which a missed answer differs', async () => {
    await renderLboAttempt(buildGradedAttempt({ answerIrr: 0.25 }));

    await pressButton(/^Find my mistake/);
    await enterText('Equity check', '500');
    await enterText('Exit EBITDA', '160');
    await enterText('Exit equity', '1400');
    await pressButton('Show me the step');

    const step = within(screen.getByLabelText('Step to check'));
    expect(step.getByText('2. Project EBITDA')).toBeOnTheScreen();
    expect(step.getByText('Exit EBITDA: you had $160M, and it should be $150M.')).toBeOnTheScreen();
  });
});
