import { type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getEmulatorAddress, TEST_LOGIN } from '@dev/emulators/emulatorConfig';

import { clickButton, fillField } from './previewPage';

/** Returns the pattern that `page.route` needs for the requests to one emulator. */
export function getEmulatorPattern(name: 'auth' | 'firestore' | 'functions'): string {
  return `http://${getEmulatorAddress(name)}/**`;
}

export function createEmail(): string {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

export async function fillCredentials(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_LOGIN.password);
}

/** Starts on Me. */
export async function createAccount(page: Page, email = createEmail()): Promise<void> {
  await clickButton(page, /^Sign in,/);
  await clickButton(page, 'New here? Create an account');
  await fillCredentials(page, email);
  await clickButton(page, 'Create account');
}

/** Starts on Me. */
export async function signIn(page: Page, email: string): Promise<void> {
  await clickButton(page, /^Sign in,/);
  await fillCredentials(page, email);
  await clickButton(page, 'Sign in');
}

export function waitUntilSynced(page: Page): Promise<void> {
  return page.getByText('Up to date', { exact: true }).waitFor({ timeout: 120_000 });
}
