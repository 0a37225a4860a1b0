import { saveDeal } from '@/database/repositories/dealRepository';
import { startSession, updateSyncState } from '@/database/repositories/syncStateRepository';
import { EMPTY_DEAL_VALUES } from '@/domain/deals/deal';

import { createMemoryCloud, PASSWORD } from './createMemoryCloud';
import { enterText } from './interactions';
import { renderApp, type RenderOptions } from './renderApp';

export const EMAIL = 'ann@example.com';

type CloudRenderOptions = Omit<RenderOptions, 'seed' | 'serviceOverrides'> & {
  /** `signedOut` is a device that has signed out of `EMAIL` and kept its data. */
  account?: 'signedIn' | 'signedOut' | 'none';
  dealName?: string;
};

/** Launches the app on Me, signed in as `EMAIL`, unless the options say otherwise. */
export async function renderAppWithCloud({
  account = 'signedIn',
  dealName,
  ...options
}: CloudRenderOptions = {}) {
  const cloud = createMemoryCloud();
  const loadCloud = jest.fn(async () => cloud);
  const app = await renderApp({
    path: 'me',
    ...options,
    serviceOverrides: { loadCloud },
    async seed(context) {
      if (dealName) await saveDeal(context, { ...EMPTY_DEAL_VALUES, codeName: dealName });
      if (account !== 'none') await startSession(context, { accountId: EMAIL, email: EMAIL });
      if (account === 'signedOut') await updateSyncState(context, { isSignedIn: false });
    },
  });
  return { ...app, cloud, loadCloud };
}

export async function enterCredentials(email = EMAIL, password = PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
}
