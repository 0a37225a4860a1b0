import { type Page, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';
import {
  createAccount,
  createEmail,
  fillCredentials,
  getEmulatorPattern,
  waitUntilSynced,
} from '../preview/accountPage';
import { emulatePhone, SMALL_PHONE } from '../preview/emulatePhone';
import { buildPreviewUrl, clickButton, openPreview } from '../preview/previewPage';

test.describe.configure({ timeout: 300_000 });

async function captureDataSection(page: Page, name: string): Promise<void> {
  await emulatePhone(page, SMALL_PHONE);
  await scrollToHeading(page, 'Your data');
  await captureScreen(page, name);
}

async function openSyncedAccount(page: Page): Promise<void> {
  await openPreview(page, 'me', { data: 'usual', entitlement: 'active' });
  await createAccount(page);
  await waitUntilSynced(page);
}

test('signing in', async ({ page }) => {
  await openPreview(page, 'sign-in');
  await captureScreen(page, 'sign-in');
  await fillCredentials(page, createEmail());
  await clickButton(page, 'Sign in');
  await page.getByText("Couldn't sign in").waitFor();
  await captureScreen(page, 'sign-in-refused');
  await page.route(getEmulatorPattern('auth'), () => undefined);
  await clickButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-pending');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'sign-in-timeout');
});

test('a new account and a password reset', async ({ page }) => {
  await openPreview(page, 'sign-in');
  await clickButton(page, 'New here? Create an account');
  await captureScreen(page, 'create-account');
  await clickButton(page, 'Create account');
  await captureScreen(page, 'create-account-invalid');
  await clickButton(page, 'Have an account? Sign in');
  await fillCredentials(page, createEmail());
  await clickButton(page, 'Forgot password?');
  await captureScreen(page, 'reset-password');
  await clickButton(page, 'Send reset link');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'reset-password-sent');
});

test('the states of sync', async ({ page }) => {
  await openPreview(page, 'me', { data: 'usual' });
  await captureDataSection(page, 'sync-signed-out');
  await page.route(/:commit/, () => undefined);
  await createAccount(page);
  await page.getByText(/^Sent 0 of/).waitFor();
  await captureDataSection(page, 'sync-progress');
  await page.route(/:commit/, (route) => route.abort());
  await page.getByText("Couldn't sync").waitFor();
  await captureDataSection(page, 'sync-failed');
  await page.goto(buildPreviewUrl('me', { network: 'offline' }));
  await captureDataSection(page, 'sync-offline');
  await clickButton(page, /^Sign out/);
  await captureScreen(page, 'sign-out');
});

test('a signed-in account', async ({ page }) => {
  await openSyncedAccount(page);
  await captureDataSection(page, 'sync-up-to-date');
  await clickButton(page, 'Delete all my data');
  await captureScreen(page, 'delete-data');
  await page.route(getEmulatorPattern('functions'), (route) => route.abort());
  await clickButton(page, 'Delete everything');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'delete-data-failed');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'About Hurdle');
  await page.route(getEmulatorPattern('firestore'), (route) => route.abort());
  await clickButton(page, /^Check for new content/);
  await captureScreen(page, 'content-check-failed');
});

test('an expired session, then another account', async ({ page }) => {
  await openSyncedAccount(page);
  await page.route(/\/v1\/token/, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } }),
  );
  await page.clock.fastForward('02:00:00');
  await clickButton(page, /^Sync now/);
  await page.getByText("You've been signed out").waitFor();
  await captureScreen(page, 'session-ended');
  await clickButton(page, 'Remove data');
  await page.getByText('Remove your data?').waitFor();
  await captureScreen(page, 'session-ended-removal');
  await clickButton(page, 'Keep data');
  await createAccount(page);
  await page.getByText('Different account').waitFor();
  await captureScreen(page, 'account-switch');
});

test('a build with no Firebase configuration', async ({ page }) => {
  await openPreview(page, 'sign-in', { cloud: 'unconfigured' });
  await captureScreen(page, 'sign-in-unavailable');
  await page.goto(buildPreviewUrl('me'));
  await captureDataSection(page, 'sync-unavailable');
});
