import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { enterText, pressButton, pressCheckbox, pressTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const FREE_CASE_PATH = 'cases/case-bramwick-pest-control';

describe('the vault', () => {
  it('groups the cases by format', async () => {
    await renderApp({ path: 'cases' });

    for (const name of ['Simple-form LBO', 'Full 3-statement LBO', 'Investment memo']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('shows the Paywall for a locked case', async () => {
    await renderApp({ path: 'cases' });

    await pressButton('Orrendale Cartons, Packaging · 1 hr · Premium');

    expect(screen.getByText('Hurdle Premium')).toBeOnTheScreen();
  });

  it('counts checked deliverables', async () => {
    await renderApp({ path: 'cases' });
    await pressButton(/^Bramwick/);

    await pressTab('Deliverables');
    await pressCheckbox(/^A debt schedule/);
    await pressButton('Back');

    expect(screen.getByText('1 of 6 done')).toBeOnTheScreen();
  });
});

describe('a case', () => {
  it('keeps its timer running through a restart', async () => {
    const { restartApp } = await renderApp({ path: FREE_CASE_PATH });
    await pressButton('Start timer · 45 min');

    await restartApp(Date.now() + 10.5 * millisecondsInMinute);

    expect(screen.getByRole('timer')).toHaveTextContent(/Time left34:\d\d/);
  });

  it('keeps its notes through a restart', async () => {
    const { restartApp } = await renderApp({ path: FREE_CASE_PATH });
    await enterText('Your notes', 'Ask for a **routing** pilot');

    await restartApp();

    expect(screen.getByDisplayValue('Ask for a **routing** pilot')).toBeOnTheScreen();
  });

  it('keeps the strong answer hidden when the candidate keeps working', async () => {
    await renderApp({ path: FREE_CASE_PATH });
    await pressButton(/^Start timer/);

    await pressTab('Strong Answer');
    await pressButton('Keep working');

    expect(screen.queryByText('Answer key')).not.toBeOnTheScreen();
  });

  it('pauses the timer to show the strong answer', async () => {
    await renderApp({ path: FREE_CASE_PATH });
    await pressButton(/^Start timer/);

    await pressTab('Strong Answer');
    await pressButton('Pause and show');

    expect(screen.getByText('Answer key')).toBeOnTheScreen();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('confirms figures that match the answer key', async () => {
    await renderApp({ path: FREE_CASE_PATH });
    await pressTab('Deliverables');
    await pressButton(/^Check your figures/);

    await enterText('Sponsor equity', '230');
    await enterText('Year 1 free cash flow', '14,5');
    await enterText('Exit net debt', '$83M');
    await enterText('MOIC', '2.6x');
    await enterText('IRR', '21');
    await pressButton('Check');

    expect(screen.getByText('Your model ties out')).toBeOnTheScreen();
  });

  it("shows the solution's projected statements", async () => {
    await renderApp({ path: 'cases/case-civiquill-software', fakes: { entitlement: 'active' } });

    await pressTab('Strong Answer');
    await pressButton(/^Projected statements/);

    expect(screen.getByRole('heading', { name: 'Balance sheet' })).toBeOnTheScreen();
  });
});
