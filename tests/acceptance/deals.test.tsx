import { screen } from '@testing-library/react-native';

import { listDeals } from '@/database/repositories/dealRepository';
import { enterText, pressButton, pressRadio, pressTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

describe('a deal sheet', () => {
  it('appears on Practice after it is saved with only a code name', async () => {
    await renderApp();

    await pressTab('Practice');
    await pressButton(/^Add your first deal/);
    await enterText('Code name', ' Project Aspen ');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Project Aspen' })).toBeOnTheScreen();
  });

  it('computes margin, multiple and leverage from the edited figures', async () => {
    await renderAppWithDeal('deals/deal');

    await pressButton('Edit');
    await enterText('EBITDA', '125');
    await pressButton('Save');

    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.getByText('8.0x')).toBeOnTheScreen();
    expect(screen.getByText('4.0x')).toBeOnTheScreen();
  });

  it('shows whether the candidate would invest', async () => {
    await renderAppWithDeal('deals/deal');

    await pressButton('Edit');
    await pressRadio('No');
    await pressButton('Save');

    expect(screen.getByText('No')).toBeOnTheScreen();
  });

  it('says that it never leaves the phone', async () => {
    await renderAppWithDeal('deals/deal');

    expect(screen.getByText('On this phone only. Never synced or exported.')).toBeOnTheScreen();
  });

  it('is named before it is deleted', async () => {
    await renderAppWithDeal('deals/deal/edit');

    await pressButton('Delete deal');

    expect(screen.getByText('Delete Project Falcon?')).toBeOnTheScreen();
  });

  it('leaves the list when its deletion is confirmed', async () => {
    const { database } = await renderAppWithDeal('deals');

    await pressButton('Project Falcon, Packaging · $1,000M · 10.0x');
    await pressButton('Edit');
    await pressButton('Delete deal');
    await pressButton('Delete');

    expect(screen.getByText('Know your deals cold')).toBeOnTheScreen();
    expect(await database.read(listDeals)).toEqual([]);
  });
});

describe('Quiz me', () => {
  it('hides the figure that it asks for', async () => {
    await renderAppWithDeal('deals/deal');

    await pressButton('Quiz me');

    expect(screen.getByText('What was revenue?')).toBeOnTheScreen();
    expect(screen.queryByText('$500M')).not.toBeOnTheScreen();
  });

  it('reveals the figure after a wrong answer', async () => {
    await renderAppWithDeal('deals/deal/quiz');

    await enterText('Your answer', '450');
    await pressButton('Check');

    expect(screen.getByText('Missed: you said $450M')).toBeOnTheScreen();
    expect(screen.getByText('$500M')).toBeOnTheScreen();
  });
});

describe('As an LBO', () => {
  it('shows the returns of the deal', async () => {
    await renderAppWithDeal('deals/deal');

    await pressButton('As an LBO');

    expect(screen.getByText('22.6%')).toBeOnTheScreen();
    expect(screen.getByText('2.77x')).toBeOnTheScreen();
  });

  it('recalculates when an assumption changes', async () => {
    await renderAppWithDeal('deals/deal/lbo');

    await enterText('Exit multiple', '12');

    expect(await screen.findByText('3.41x')).toBeOnTheScreen();
  });
});
