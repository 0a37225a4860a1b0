import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox, pressRadio, pressTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

function renderFreshInstall() {
  return renderApp({ deviceSettings: { isOnboarded: false } });
}

it('leads to Learn and does not return after a restart', async () => {
  const { restartApp } = await renderFreshInstall();

  await pressButton('Continue');
  await pressButton('Start preparing');
  await restartApp();

  expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});

it('applies the chosen daily goal', async () => {
  await renderFreshInstall();

  await pressButton('Continue');
  await pressButton('More cards');
  await pressButton('Start preparing');
  await pressTab('Practice');

  expect(screen.getByText('0 of 25 cards')).toBeOnTheScreen();
});

it('allows no goal below 5', async () => {
  await renderFreshInstall();

  await pressButton('Continue');
  await pressRadio(/^10 cards/);
  await pressButton('Fewer cards');

  expect(screen.getByRole('button', { name: 'Fewer cards' })).toBeDisabled();
});

it('sorts the chosen segment first in the directory', async () => {
  await renderFreshInstall();

  await pressCheckbox(/^Secondaries/);
  await pressButton('Continue');
  await pressButton('Start preparing');
  await pressTab('Firms');

  expect(screen.getAllByText(/ · \$/)[0]).toHaveTextContent(/^Secondaries/);
});
