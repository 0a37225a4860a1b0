// The database decides whether the device is signed in. The SDK only holds the tokens.
import { type WriteContext } from '@/database/Database';
import { eraseUserRecords, resetInstallation } from '@/database/eraseAllData';
import {
  findSession,
  findSyncState,
  startSession,
  updateSyncState,
} from '@/database/repositories/syncStateRepository';
import { type Credentials, type LocalDataChoice, type SignInMode } from '@/domain/account/account';

import { type AccountEnvironment, connectCloud } from './AccountEnvironment';

export interface SignInRequest {
  mode: SignInMode;
  credentials: Credentials;
  /** Called if the device's records belong to another account. Null cancels the sign-in. */
  confirmSwitch: (previousEmail: string, email: string) => Promise<LocalDataChoice | null>;
}

/** Resolves to false if `confirmSwitch` cancels, which leaves the device as it was. */
export async function signIn(
  environment: AccountEnvironment,
  { mode, credentials, confirmSwitch }: SignInRequest,
): Promise<boolean> {
  const { database, fileSystem, publishChange } = environment;
  const { auth } = await connectCloud(environment);
  const { account, activate } = await auth[mode](credentials);

  const previousState = await database.read(findSyncState);
  const isSwitch = previousState !== null && previousState.accountId !== account.accountId;
  const choice = isSwitch ? await confirmSwitch(previousState.email, account.email) : 'keep';
  if (choice === null) return false;

  await activate();
  if (choice === 'remove') await fileSystem.removeCachedFiles();
  await database.write(async (context) => {
    if (choice === 'remove') await eraseUserRecords(context);
    await startSession(context, account);
  });
  await publishChange('allData');
  return true;
}

/** Commits `write`, which must leave the database signed out, then discards any tokens. */
async function endSession(
  { database, loadCloud, publishChange }: AccountEnvironment,
  write: (context: WriteContext) => Promise<void>,
): Promise<void> {
  const session = await database.read(findSession);
  await database.write(write);
  await publishChange('allData');
  if (!session || !loadCloud) return;
  // The sign-out has taken effect: tokens that remain are unused, and the next sign-in replaces them.
  await loadCloud()
    .then(({ auth }) => auth.signOut())
    .catch((error) => console.error('Failed to discard the sign-in tokens', error));
}

export async function signOut(
  environment: AccountEnvironment,
  choice: LocalDataChoice,
): Promise<void> {
  if (choice === 'keep') {
    return endSession(environment, (context) => updateSyncState(context, { isSignedIn: false }));
  }
  await environment.fileSystem.removeCachedFiles();
  await endSession(environment, eraseUserRecords);
}

/** Deletes the account, if one is signed in, and erases the device only after that succeeds. */
export async function deleteAllData(environment: AccountEnvironment): Promise<void> {
  const session = await environment.database.read(findSession);
  if (session) {
    const cloud = await connectCloud(environment);
    await cloud.openAccount(session.accountId).deleteAccount();
  }
  await environment.fileSystem.removeCachedFiles();
  await endSession(environment, resetInstallation);
}
