import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { doubleTapButton, enterText, pressButton, pressTab } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const CASE_PATH = 'cases/case-bramwick-pest-control';
const CHECK_PATH = `${CASE_PATH}/check`;

describe('the timer', () => {
  it('signals a timeout', async () => {
    const { resumeApp, haptics } = await renderApp({ path: CASE_PATH });
    await pressButton(/^Start timer/);

    await resumeApp(Date.now() + millisecondsInHour);

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
    expect(haptics.playFeedback.mock.calls).toEqual([['warning']]);
  });

  it('shows the strong answer without asking after a timeout', async () => {
    const { resumeApp } = await renderApp({ path: CASE_PATH });
    await pressButton(/^Start timer/);
    await resumeApp(Date.now() + millisecondsInHour);

    await pressTab('Strong Answer');

    expect(screen.getByText('Answer key')).toBeOnTheScreen();
  });

  it('does not count paused time', async () => {
    const { resumeApp } = await renderApp({ path: CASE_PATH });
    await pressButton(/^Start timer/);
    await advanceTimers(2000);
    await pressButton('Pause timer');

    await resumeApp(Date.now() + millisecondsInHour);
    await pressButton('Resume timer');

    expect(screen.getByText('44:58')).toBeOnTheScreen();
  });

  it('resets after a confirmation', async () => {
    await renderApp({ path: CASE_PATH });
    await pressButton(/^Start timer/);

    await pressButton('Reset timer');
    await pressButton('Reset');

    expect(screen.getByRole('button', { name: 'Start timer · 45 min' })).toBeOnTheScreen();
  });

  it('hides the strong answer when it starts', async () => {
    await renderApp({ path: CASE_PATH });
    await pressTab('Strong Answer');

    await pressButton(/^Start timer/);

    expect(screen.getByRole('tab', { name: 'Scenario', selected: true })).toBeOnTheScreen();
  });

  it('stays stopped and says so when the write fails', async () => {
    const { setFakes } = await renderApp({ path: CASE_PATH });
    await setFakes({ storage: 'writeFailure' });

    await pressButton(/^Start timer/);

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });
});

describe('checking figures', () => {
  it.each([
    ['220', 'Too low'],
    ['240', 'Too high'],
    ['230', 'Correct so far'],
    ['', 'Enter at least one figure'],
    ['a lot', 'Enter an amount in millions, like 450.'],
  ])('answers sponsor equity of "%s" with "%s"', async (text, expectedText) => {
    await renderApp({ path: CHECK_PATH });

    await enterText('Sponsor equity', text);
    await pressButton('Check');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows one result on a double tap', async () => {
    await renderApp({ path: CHECK_PATH });
    await enterText('IRR', '25');

    await doubleTapButton('Check');

    expect(screen.getByText('0 of 1 correct')).toBeOnTheScreen();
  });

  it("clears a figure's result when it is edited", async () => {
    await renderApp({ path: CHECK_PATH });
    await enterText('Sponsor equity', '230');
    await pressButton('Check');

    await enterText('Sponsor equity', '250');

    expect(screen.queryByText('Correct')).not.toBeOnTheScreen();
  });

  it('asks before discarding unchecked figures', async () => {
    await renderApp({ path: CHECK_PATH });
    await enterText('MOIC', '2.5');

    await pressButton('Close');

    expect(screen.getByText('Discard your figures?')).toBeOnTheScreen();
  });

  it('is not offered for a memo', async () => {
    await renderApp({ path: 'cases/case-larkhaven-therapy', fakes: { entitlement: 'active' } });

    await pressTab('Deliverables');

    expect(screen.queryByText('Check your figures')).not.toBeOnTheScreen();
  });

  it('shows the Paywall from a link to a locked case', async () => {
    await renderApp({ path: 'cases/case-orrendale-cartons/check' });

    expect(screen.getByText('Hurdle Premium')).toBeOnTheScreen();
  });
});

it('says that an exhibit scrolls when it is wider than its card', async () => {
  await renderApp({ path: CASE_PATH });

  fireEvent(screen.getByText('Rev. growth'), 'layout', { nativeEvent: { layout: { width: 150 } } });

  expect(screen.getByText('Swipe for more')).toBeOnTheScreen();
});

it('explains a link to an unknown case', async () => {
  await renderApp({ path: 'cases/removed' });

  expect(screen.getByText('This case is no longer here.')).toBeOnTheScreen();
});
