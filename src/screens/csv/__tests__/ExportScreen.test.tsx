import { screen } from '@testing-library/react-native';

import { buildContact } from '@tests/support/builders';
import { doubleTapButton, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('offers an import when there is nothing to export', async () => {
  await renderApp({ path: 'export' });

  await pressButton('Import from CSV');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('does not offer an empty list', async () => {
  await renderApp({ path: 'export', contacts: [buildContact()] });

  expect(screen.queryByRole('button', { name: /^Outreach/ })).not.toBeOnTheScreen();
});

it('shares once on a double tap', async () => {
  const { fileSystem } = await renderApp({ path: 'export', contacts: [buildContact()] });

  await doubleTapButton('Contacts, 1 contact');

  expect(fileSystem.shareCsvFile).toHaveBeenCalledTimes(1);
});

it('says when the file cannot be written', async () => {
  const { fileSystem } = await renderApp({ path: 'export', contacts: [buildContact()] });
  fileSystem.shareCsvFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Contacts, 1 contact');

  expect(screen.getByText(/^Couldn't export that/)).toBeOnTheScreen();
});
