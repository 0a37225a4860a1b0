import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseMock } from '@tests/support/createExpoDatabaseMock';
import { pressButton, pressTab } from '@tests/support/interactions';
import { openTestConnection } from '@tests/support/openTestDatabase';
import { installFakeTimers } from '@tests/support/renderApp';

import '../../index';

// Only native modules are replaced. Every service of the app is the real one.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationHandler: jest.fn(),
}));

beforeEach(async () => {
  installFakeTimers();
  (openDatabaseAsync as jest.Mock).mockResolvedValue(
    createExpoDatabaseMock(await openTestConnection()),
  );
  const [Root] = (registerRootComponent as jest.Mock).mock.lastCall;
  render(<Root />);
  await pressButton('Continue');
  await pressButton('Start preparing');
});

it('opens every tab', async () => {
  for (const name of ['Practice', 'Firms', 'Pipeline', 'Me', 'Learn']) {
    await pressTab(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('offers no plans when the billing module is absent', async () => {
  await pressTab('Me');
  await pressButton(/^Premium/);

  expect(screen.getByText('Plans unavailable — try again')).toBeOnTheScreen();
});
