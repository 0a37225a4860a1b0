import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton, openPreview, type PreviewOptions } from '../preview/previewPage';

const SUBSCRIBE = /^Subscribe/;
const RESTORE = /^Restore purchases/;

const STATES: { name: string; options: PreviewOptions; button?: RegExp }[] = [
  { name: 'paywall', options: {} },
  { name: 'paywall-loading', options: { plans: 'loading' } },
  { name: 'paywall-unavailable', options: { plans: 'empty' } },
  { name: 'paywall-offline', options: { network: 'offline' } },
  { name: 'paywall-purchasing', options: { purchase: 'loading' }, button: SUBSCRIBE },
  { name: 'paywall-pending', options: { purchase: 'pending' }, button: SUBSCRIBE },
  { name: 'paywall-cancelled', options: { purchase: 'cancelled' }, button: SUBSCRIBE },
  { name: 'paywall-failed', options: { purchase: 'failure' }, button: SUBSCRIBE },
  { name: 'paywall-success', options: {}, button: SUBSCRIBE },
  { name: 'paywall-restored', options: { entitlement: 'restorable' }, button: RESTORE },
  { name: 'paywall-nothing-to-restore', options: {}, button: RESTORE },
  { name: 'paywall-restore-failed', options: { entitlement: 'failure' }, button: RESTORE },
];

for (const { name, options, button } of STATES) {
  test(name, async ({ page }) => {
    await openPreview(page, 'premium', options);
    if (button) await clickButton(page, button);
    await captureScreen(page, name);
  });
}
