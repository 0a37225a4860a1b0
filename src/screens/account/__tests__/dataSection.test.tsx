import { screen } from '@testing-library/react-native';

import { listContacts } from '@/database/repositories/contactRepository';
import { getDeviceSettings } from '@/database/repositories/settingsRepository';
import { buildContact, TOMORROW } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { advanceTimers } from '@tests/support/renderApp';
import { EMAIL, renderAppWithCloud } from '@tests/support/renderAppWithCloud';

describe('sync', () => {
  it('runs shortly after an edit', async () => {
    const { cloud } = await renderAppWithCloud({ path: 'firms/kkr' });

    await pressButton('Add to pipeline');
    await advanceTimers(3000);

    expect(cloud.listDocumentIds(EMAIL)).toEqual(['entry_firm-kkr']);
  });

  it('explains a failure', async () => {
    const { cloud } = await renderAppWithCloud();
    cloud.failRequests('unreachable');

    await pressButton(/^Sync now/);

    expect(screen.getByText("Hurdle can't reach the server right now.")).toBeOnTheScreen();
  });

  it('retries automatically after a failure', async () => {
    const { cloud } = await renderAppWithCloud();
    cloud.failRequests('unreachable');
    await pressButton(/^Sync now/);
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    cloud.failRequests(null);
    await advanceTimers(5000);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('reports an invalid record', async () => {
    await renderAppWithCloud({ contacts: [buildContact({ name: '' })] });

    expect(screen.getByText("1 item couldn't sync")).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('names the unsynced changes and the deals first', async () => {
    await renderAppWithCloud({
      contacts: [buildContact()],
      dealName: 'Project Falcon',
      fakes: { network: 'offline' },
    });

    await pressButton(/^Sign out/);

    expect(
      screen.getByText(/1 change not yet synced and 1 deal sheet \(Project Falcon\)/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Sign out and keep data', 1],
    ['Sign out and remove data', 0],
  ])('with "%s" leaves %i contacts', async (label, expectedCount) => {
    const { database } = await renderAppWithCloud({ contacts: [buildContact()] });

    await pressButton(/^Sign out/);
    await pressButton(label);

    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
    expect(await database.read(listContacts)).toHaveLength(expectedCount);
  });
});

it.each([
  [/^Sign out/, 'Sign out and remove data'],
  [/^Delete all my data/, 'Delete everything'],
])('keeps the cached entitlement through %s', async (rowName, actionLabel) => {
  const { database } = await renderAppWithCloud({
    deviceSettings: { premium: true, premiumExpiresAt: TOMORROW },
    fakes: { entitlement: 'failure' },
  });

  await pressButton(rowName);
  await pressButton(actionLabel);

  expect(await database.read(getDeviceSettings)).toMatchObject({
    premium: true,
    premiumExpiresAt: TOMORROW,
  });
});

describe('the deletion dialog', () => {
  it('names the deals and the account', async () => {
    await renderAppWithCloud({ dealName: 'Project Falcon' });

    await pressButton('Delete all my data');

    expect(
      screen.getByText(/\(Project Falcon\)\. It also deletes the account ann@example.com/),
    ).toBeOnTheScreen();
  });

  it('tells a subscriber to cancel in the store', async () => {
    await renderAppWithCloud({ fakes: { entitlement: 'active' } });

    await pressButton('Delete all my data');

    expect(screen.getByText(/Cancel that in the store/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });
});

describe('an account deleted on another device', () => {
  async function syncAfterDeletion() {
    const app = await renderAppWithCloud({
      contacts: [buildContact()],
      dealName: 'Project Falcon',
    });
    await app.cloud.openAccount(EMAIL).deleteAccount();
    await pressButton(/^Sync now/);
    return app;
  }

  it('signs out and can keep the data', async () => {
    const { database } = await syncAfterDeletion();

    await pressButton('Keep data');

    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
    expect(await database.read(listContacts)).toHaveLength(1);
  });

  it('warns that a removal loses the records that had synced, and the deals', async () => {
    await syncAfterDeletion();

    await pressButton('Remove data');

    expect(screen.getByText(/you lose 1 change .*\(Project Falcon\)/)).toBeOnTheScreen();
  });

  it('removes the data after a second confirmation', async () => {
    const { database } = await syncAfterDeletion();

    await pressButton('Remove data');
    await pressButton('Remove permanently');

    expect(await database.read(listContacts)).toEqual([]);
  });
});
