import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, fillField, openPreview } from '../preview/previewPage';

test('the first contact', async ({ page }) => {
  await openPreview(page, 'contacts');
  await captureScreen(page, 'contacts-empty');
  await clickButton(page, 'Add contact');
  await fillField(page, 'Email', 'sam');
  await clickButton(page, 'Save');
  await captureScreen(page, 'contact-form-invalid');
  await fillField(page, 'Name', 'Sam Sample');
  await fillField(page, 'Email', '');
  await clickButton(page, 'Save');
  await captureScreen(page, 'contact-new');
});

test('the list', async ({ page }) => {
  await openPreview(page, 'contacts', { data: 'usual' });
  await captureScreen(page, 'contacts');
  await fillField(page, 'Search contacts', 'zebra');
  await captureScreen(page, 'contacts-no-results');
});

test('a contact', async ({ page }) => {
  await openPreview(page, 'contacts/sample-contact', {
    data: 'usual',
    notificationPermission: 'granted',
  });
  await captureScreen(page, 'contact');
  await clickButton(page, 'Add outreach');
  await captureScreen(page, 'outreach-form');
});

test('a contact with a long name', async ({ page }) => {
  await openPreview(page, 'contacts/long-name', { data: 'usual' });
  await captureScreen(page, 'contact-long-name');
  await clickButton(page, 'Edit');
  await clickButton(page, 'Delete contact');
  await captureScreen(page, 'contact-delete');
});
