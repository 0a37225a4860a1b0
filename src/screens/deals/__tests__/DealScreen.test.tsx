import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

describe('DealScreen', () => {
  it('says what to add when EBITDA is negative', async () => {
    await renderAppWithDeal('deals/deal', { ebitda: -4 });

    expect(
      screen.getByText('Add an EBITDA above zero to see the multiple and leverage.'),
    ).toBeOnTheScreen();
  });
});

describe('a link to an unknown deal', () => {
  it.each(['deals/unknown', 'deals/unknown/edit', 'deals/unknown/quiz', 'deals/unknown/lbo'])(
    'shows the fallback at %s',
    async (path) => {
      await renderApp({ path });

      expect(screen.getByText('This deal is no longer here.')).toBeOnTheScreen();
    },
  );
});
