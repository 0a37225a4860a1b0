import { screen } from '@testing-library/react-native';

import { doubleTapButton, enterText, pressButton } from '@tests/support/interactions';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

const QUIZ_PATH = 'deals/deal/quiz';
const REVENUE_AND_GROWTH_ONLY = { ebitda: null, enterpriseValue: null, debt: null };

async function finishQuizWithOneMiss() {
  await renderAppWithDeal(QUIZ_PATH, REVENUE_AND_GROWTH_ONLY);
  await enterText('Your answer', '505');
  await pressButton('Check');
  await pressButton('Next');
  await pressButton('Show me');
  await pressButton('See results');
}

describe('DealQuizScreen', () => {
  it('counts a revealed figure as missed', async () => {
    await finishQuizWithOneMiss();

    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });

  it('retries only the missed figures', async () => {
    await finishQuizWithOneMiss();

    await pressButton('Retry missed');

    expect(screen.getByText('How fast was revenue growing?')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('does not grade an empty answer', async () => {
    await renderAppWithDeal(QUIZ_PATH);

    await pressButton('Check');

    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  it('advances once on a double tap', async () => {
    await renderAppWithDeal(QUIZ_PATH);
    await pressButton('Show me');

    await doubleTapButton('Next');

    expect(screen.getByText('2 of 8')).toBeOnTheScreen();
  });

  it('leads to the form when the deal has no figures', async () => {
    await renderAppWithDeal(QUIZ_PATH, { ...REVENUE_AND_GROWTH_ONLY, revenue: null, growth: null });

    await pressButton('Edit figures');

    expect(screen.getByRole('heading', { name: 'Edit deal' })).toBeOnTheScreen();
  });
});
