import { screen } from '@testing-library/react-native';

import { doubleTapButton, enterText, pressButton } from '@tests/support/interactions';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

const LBO_PATH = 'deals/deal/lbo';

describe('DealLboScreen', () => {
  it('keeps saved assumptions after a restart', async () => {
    const { restartApp } = await renderAppWithDeal(LBO_PATH);
    await enterText('Interest rate', '9.25');
    await pressButton('Save');

    await restartApp();

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('9.25');
  });

  it('resets the assumptions to the figures of the deal', async () => {
    await renderAppWithDeal(LBO_PATH, { lboOverrides: { exitMultiple: 12 } });

    await pressButton('Reset');

    expect(screen.getByLabelText('Exit multiple')).toHaveDisplayValue('10');
  });

  it('flags saved leverage that the price no longer covers', async () => {
    await renderAppWithDeal(LBO_PATH, { enterpriseValue: 600, lboOverrides: { leverage: 7 } });

    expect(screen.getByText('Enter less than the 6.0x price.')).toBeOnTheScreen();
  });

  it('warns when the equity is wiped out', async () => {
    await renderAppWithDeal(LBO_PATH, { lboOverrides: { exitMultiple: 1 } });

    expect(screen.getByText('The equity is wiped out')).toBeOnTheScreen();
  });

  it('says which figure to add', async () => {
    await renderAppWithDeal(LBO_PATH, { debt: null });

    expect(screen.getByText('Add debt to run this deal as an LBO.')).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const { setFakes } = await renderAppWithDeal(LBO_PATH);
    await enterText('Exit multiple', '12');
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Exit multiple')).toHaveDisplayValue('12');
  });

  it('closes once on a double tap', async () => {
    await renderAppWithDeal('deals/deal');
    await pressButton('As an LBO');

    await doubleTapButton('Save');

    expect(screen.getByRole('heading', { name: 'Deal sheet' })).toBeOnTheScreen();
  });
});
