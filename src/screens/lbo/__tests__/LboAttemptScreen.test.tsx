import { screen } from '@testing-library/react-native';

import { listLboAttempts } from '@/database/repositories/lboAttemptRepository';
import { NOW } from '@tests/support/builders';
import { doubleTapButton, enterText, pressButton } from '@tests/support/interactions';
import {
  buildGradedAttempt,
  buildRunningAttempt,
  buildSubmittedAttempt,
} from '@tests/support/lboAttempts';
import { advanceTimers } from '@tests/support/renderApp';
import { renderLboAttempt } from '@tests/support/renderLboAttempt';

describe('the runner', () => {
  it('re-renders only the timer on a tick', async () => {
    await renderLboAttempt(buildRunningAttempt());
    const previousProps = screen.getByText('Submit').props;

    await advanceTimers(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('09:59');
    expect(screen.getByText('Submit').props).toBe(previousProps);
  });

  it('keeps notes typed just before the timeout', async () => {
    const { resumeApp } = await renderLboAttempt(buildRunningAttempt());
    await pressButton('Notes');
    await resumeApp(NOW + 599_800);

    await enterText('Scratch notes', 'About 2.5x');
    await advanceTimers();

    expect(await screen.findByText('About 2.5x')).toBeOnTheScreen();
  });

  it('plays one haptic warning at the timeout', async () => {
    const { haptics } = await renderLboAttempt(buildRunningAttempt({ startedAt: NOW - 597_000 }));

    await advanceTimers(3000);

    expect(haptics.playFeedback.mock.calls).toEqual([['warning']]);
  });

  it('shows the Paywall for an attempt at a locked prompt', async () => {
    await renderLboAttempt(buildRunningAttempt({ lboId: 'paper-lbo-cash-sweep' }));

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });
});

describe('the answer step', () => {
  it.each([
    ['', 'Enter an answer, or tap Skip.'],
    ['abc', 'Enter a percentage, like 12.5.'],
    ['0.2', 'Type 20 for 20%, or add a % sign.'],
  ])('rejects the IRR "%s"', async (text, message) => {
    await renderLboAttempt(buildSubmittedAttempt());

    await enterText('IRR', text);
    await pressButton('Check answer');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('grades the solved quantity of a back-solve', async () => {
    await renderLboAttempt(buildSubmittedAttempt({ lboId: 'paper-lbo-solve-price' }), {
      entitlement: 'active',
    });

    await enterText('Highest price', '600');
    await pressButton('Check answer');

    expect(
      screen.getByLabelText('Highest price $597.4M, You said $600M, Correct'),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const { setFakes } = await renderLboAttempt(buildSubmittedAttempt());
    await enterText('IRR', '20');
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Check answer');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('IRR')).toHaveDisplayValue('20');
  });

  it('stores one answer on a double tap', async () => {
    const { database } = await renderLboAttempt(buildSubmittedAttempt());
    await enterText('IRR', '20');

    await doubleTapButton('Check answer');

    expect(await database.read(listLboAttempts)).toMatchObject([{ answerIrr: 0.2 }]);
  });

  it.each(['Close', 'Skip'])('asks before %s discards a typed answer', async (buttonName) => {
    await renderLboAttempt(buildSubmittedAttempt());
    await enterText('IRR', '20');

    await pressButton(buttonName);

    expect(screen.getByText('Discard your answer?')).toBeOnTheScreen();
  });

  it('closes without asking once the answer is checked', async () => {
    await renderLboAttempt(buildSubmittedAttempt());
    await enterText('IRR', '20');
    await pressButton('Check answer');

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Practice' })).toBeOnTheScreen();
  });
});

describe('the solution', () => {
  it('uses the stored assumptions rather than the current content', async () => {
    const { problem } = buildGradedAttempt();
    const assumptions = { ...problem.assumptions, exitMultiple: 11 };

    await renderLboAttempt(buildGradedAttempt({ problem: { ...problem, assumptions } }));

    expect(screen.getByLabelText(/^MOIC 2.78x/)).toBeOnTheScreen();
  });

  it('describes the value bridge to a screen reader', async () => {
    await renderLboAttempt(buildGradedAttempt());

    expect(
      screen.getByLabelText(
        'Equity in 500, EBITDA +500, Multiple 0, Cash build +238, Equity out 1,238',
      ),
    ).toBeOnTheScreen();
  });

  it('marks the deal in the IRR grid', async () => {
    await renderLboAttempt(buildGradedAttempt());

    expect(screen.getByLabelText('5.0x debt, 10.0x exit, 19.9%, this deal')).toBeOnTheScreen();
  });

  it('stores the self-grade', async () => {
    const { database } = await renderLboAttempt(buildGradedAttempt());

    await pressButton('Grade yourself');
    await pressButton(/^4 · Solid/);

    expect(await database.read(listLboAttempts)).toMatchObject([{ selfGrade: 4 }]);
  });
});

describe('Find my mistake', () => {
  it('is not offered after a correct answer', async () => {
    await renderLboAttempt(buildGradedAttempt());

    expect(screen.queryByText('Find my mistake')).not.toBeOnTheScreen();
  });

  it('requires one figure', async () => {
    await renderLboAttempt(buildGradedAttempt({ answerIrr: 0.25 }));
    await pressButton(/^Find my mistake/);

    await pressButton('Show me the step');

    expect(screen.getByText('Enter at least one of your figures.')).toBeOnTheScreen();
  });

  it('keeps its figures after going back to the solution', async () => {
    await renderLboAttempt(buildGradedAttempt({ answerIrr: 0.25 }));
    await pressButton(/^Find my mistake/);
    await enterText('Equity check', '480');

    await pressButton('Back');
    await pressButton(/^Find my mistake/);

    expect(screen.getByLabelText('Equity check')).toHaveDisplayValue('480');
  });
});
