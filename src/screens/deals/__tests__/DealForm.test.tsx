import { screen } from '@testing-library/react-native';

import { listDeals } from '@/database/repositories/dealRepository';
import { doubleTapButton, enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

describe('DealForm', () => {
  it('reopens saved figures unchanged', async () => {
    await renderAppWithDeal('deals/deal');

    await pressButton('Edit');
    await enterText('Revenue', '1237.255');
    await enterText('Revenue growth', '0.5%');
    await pressButton('Save');
    await pressButton('Edit');

    expect(screen.getByLabelText('Revenue')).toHaveDisplayValue('1237.255');
    expect(screen.getByLabelText('Revenue growth')).toHaveDisplayValue('0.5%');
  });

  it('explains a figure that does not parse', async () => {
    await renderAppWithDeal('deals/deal/edit');

    await enterText('Debt', 'five turns');
    await pressButton('Save');

    expect(screen.getByText('Enter an amount in millions, like 450.')).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const { setFakes } = await renderApp({ path: 'deals/new' });
    await enterText('Code name', 'Project Aspen');
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code name')).toHaveDisplayValue('Project Aspen');
  });

  it('saves once on a double tap', async () => {
    const { database } = await renderApp({ path: 'deals/new' });
    await enterText('Code name', 'Project Aspen');

    await doubleTapButton('Save');

    expect(await database.read(listDeals)).toHaveLength(1);
  });
});
