import { screen } from '@testing-library/react-native';

import { buildContact } from '@tests/support/builders';
import { doubleTapButton, enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { EMAIL, enterCredentials, renderAppWithCloud } from '@tests/support/renderAppWithCloud';

const renderSignIn = () => renderAppWithCloud({ account: 'none', path: 'sign-in' });

it('rejects a malformed email before any request', async () => {
  const { cloud } = await renderSignIn();

  await enterCredentials('ann');
  await pressButton('Sign in');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(cloud.sendRequest).not.toHaveBeenCalled();
});

it('requires 8 characters in a new password', async () => {
  await renderSignIn();

  await pressButton('New here? Create an account');
  await enterCredentials(EMAIL, 'seven77');
  await pressButton('Create account');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('explains a wrong password and keeps the email', async () => {
  await renderSignIn();

  await enterCredentials(EMAIL, 'wrong-password');
  await pressButton('Sign in');

  expect(screen.getByText("That email and password don't match an account.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com');
});

it('shows a busy button during the request', async () => {
  const { cloud } = await renderSignIn();
  cloud.sendRequest.mockReturnValue(new Promise(() => undefined));

  await enterCredentials();
  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

it('signs in on Retry after a timeout', async () => {
  const { cloud } = await renderSignIn();
  cloud.failRequests('timeout');
  await enterCredentials();
  await pressButton('Sign in');

  cloud.failRequests(null);
  await pressButton('Retry');

  expect(await screen.findByText("You're signed in.")).toBeOnTheScreen();
});

it('signs in once on a double tap', async () => {
  const { cloud } = await renderSignIn();

  await enterCredentials();
  await doubleTapButton('Sign in');

  expect(cloud.auth.signIn).toHaveBeenCalledTimes(1);
});

it('reports a session that cannot be stored', async () => {
  const { setFakes } = await renderSignIn();
  await setFakes({ storage: 'writeFailure' });

  await enterCredentials();
  await pressButton('Sign in');

  expect(screen.getByText('Check that your phone has free storage.')).toBeOnTheScreen();
});

it('sends one reset link, on a double tap, to the email from the sign-in form', async () => {
  const { cloud } = await renderSignIn();

  await enterText('Email', EMAIL);
  await pressButton('Forgot password?');
  await doubleTapButton('Send reset link');

  expect(screen.getByText(/^If an account uses ann@example.com/)).toBeOnTheScreen();
  expect(cloud.sendRequest).toHaveBeenCalledTimes(1);
});

it.each(['me', 'sign-in'])('says on %s that an unconfigured build has no sync', async (path) => {
  await renderApp({ path, serviceOverrides: { loadCloud: null } });

  expect(screen.getByText('Sync is unavailable')).toBeOnTheScreen();
});

describe('signing in to a different account', () => {
  async function signInAsBob() {
    const app = await renderAppWithCloud({
      account: 'signedOut',
      path: 'sign-in',
      contacts: [buildContact()],
      dealName: 'Project Falcon',
    });
    await enterCredentials('bob@example.com');
    await pressButton('Sign in');
    return app;
  }

  it('names the deals that a replacement would remove', async () => {
    await signInAsBob();

    expect(screen.getByText(/If you replace it, .*\(Project Falcon\)/)).toBeOnTheScreen();
  });

  it('sends nothing on a return to the foreground while it asks', async () => {
    const { cloud, resumeApp } = await signInAsBob();

    await resumeApp();
    await pressButton('Cancel');

    expect(cloud.listDocumentIds('bob@example.com')).toEqual([]);
  });

  it('uploads the records after Merge', async () => {
    const { cloud } = await signInAsBob();

    await pressButton('Merge into this account');

    expect(cloud.listDocumentIds('bob@example.com')).toEqual(['contact_sam']);
  });
});
