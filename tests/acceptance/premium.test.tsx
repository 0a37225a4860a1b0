import { screen } from '@testing-library/react-native';

import { type FakeValues } from '@dev/fakes/fakeState';
import { parseTime } from '@tests/support/builders';
import { doubleTapButton, pressButton, pressRadio } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const FREE_PLAN_TEXT = "You're on the free plan";

async function openPaywall(fakes: Partial<FakeValues> = {}) {
  const app = await renderApp({ path: 'me', fakes });
  await pressButton(/^Premium/);
  return app;
}

describe('the plans', () => {
  it('shows "Plans unavailable — try again" with a working Retry when the store has none', async () => {
    const { setFakes } = await openPaywall({ plans: 'empty' });
    expect(screen.getByText('Plans unavailable — try again')).toBeOnTheScreen();

    await setFakes({ plans: 'available' });
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  it('preselects the annual plan, with its saving', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Annual, $99.99 a year, Save 58%' })).toBeChecked();
  });

  it('loads the plans by itself on reconnect', async () => {
    const { setFakes } = await openPaywall({ network: 'offline', plans: 'failure' });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await setFakes({ network: 'online', plans: 'available' });

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('activates Premium and closes the Paywall', async () => {
    await openPaywall();

    await pressButton('Subscribe for $99.99 a year');

    expect(screen.getByText('Active until Feb 8')).toBeOnTheScreen();
  });

  it('buys the selected plan once on a double tap', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchasePlan');

    await pressRadio(/^Monthly/);
    await doubleTapButton('Subscribe for $19.99 a month');

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  it('stays silent when it is cancelled', async () => {
    await openPaywall({ purchase: 'cancelled' });

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
    expect(screen.queryByText(/purchase (is|didn't)/)).not.toBeOnTheScreen();
  });

  it('says so when it fails', async () => {
    await openPaywall({ purchase: 'failure' });

    await pressButton(/^Subscribe/);

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  });

  it('stays pending until the store confirms it', async () => {
    const { setFakes } = await openPaywall({ purchase: 'pending' });
    await pressButton(/^Subscribe/);
    expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();

    await setFakes({ entitlement: 'active' });

    expect(await screen.findByText('Active until Feb 8')).toBeOnTheScreen();
  });

  it('activates Premium when the store confirms it during an earlier check', async () => {
    const { billing, resumeApp, setFakes } = await renderApp({ path: 'me' });
    const { getEntitlement } = billing;
    jest.spyOn(billing, 'getEntitlement').mockImplementation(async () => {
      const entitlement = await getEntitlement();
      return new Promise((resolve) => setTimeout(() => resolve(entitlement), 100));
    });
    await resumeApp();

    await setFakes({ entitlement: 'active' });
    await advanceTimers();

    expect(screen.getByText('Active until Feb 8')).toBeOnTheScreen();
  });
});

it.each([
  ['restorable', 'Premium restored.'],
  ['none', 'Nothing to restore'],
  ['failure', "The restore didn't finish"],
] as const)('answers a restore with the entitlement %s by "%s"', async (entitlement, message) => {
  await openPaywall({ entitlement });

  await pressButton('Restore purchases');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('a cached entitlement that expired on January 6 at noon', () => {
  const deviceSettings = { premium: true, premiumExpiresAt: parseTime('2027-01-06T12:00') };

  it.each([{ network: 'offline' }, { entitlement: 'failure' }] as const)(
    'holds in the last minute of the grace period with %j',
    async (fakes) => {
      await renderApp({ path: 'me', now: parseTime('2027-01-09T11:59'), deviceSettings, fakes });

      expect(screen.getByText('Active')).toBeOnTheScreen();
    },
  );

  it('ends exactly 3 days after its expiry', async () => {
    await renderApp({
      path: 'me',
      now: parseTime('2027-01-09T11:59'),
      deviceSettings,
      fakes: { network: 'offline' },
    });

    await advanceTimers(60_000);

    expect(screen.getByText(FREE_PLAN_TEXT)).toBeOnTheScreen();
  });

  it('ends within the grace period when the store reports it expired', async () => {
    await renderApp({ path: 'me', deviceSettings, fakes: { entitlement: 'expired' } });

    expect(screen.getByText(FREE_PLAN_TEXT)).toBeOnTheScreen();
  });
});

it('keeps Premium after an offline restart', async () => {
  const { setFakes, restartApp } = await renderApp({
    path: 'me',
    fakes: { entitlement: 'active' },
  });

  await setFakes({ network: 'offline', entitlement: 'none' });
  await restartApp();

  expect(screen.getByText('Active until Feb 8')).toBeOnTheScreen();
});

it('never displays an estimated expiry', async () => {
  await renderApp({
    path: 'me',
    fakes: { network: 'offline' },
    deviceSettings: {
      premium: true,
      premiumExpiresAt: parseTime('2027-01-15T12:00'),
      isPremiumExpiryEstimated: true,
    },
  });

  expect(screen.getByText('Active')).toBeOnTheScreen();
});
