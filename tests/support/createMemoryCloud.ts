import { type Credentials } from '@/domain/account/account';
import { CloudError, type FailureReason } from '@/domain/account/CloudError';
import { type RemoteDocument } from '@/domain/sync/syncRecord';
import { type Cloud } from '@/services/sync/Cloud';

export const PASSWORD = 'correct-password';

/**
 * An in-memory backend for rendered tests, which run on fake timers. An account's id is its email.
 * The tests in tests/emulator cover the real SDK, the rules and the function.
 */
export function createMemoryCloud() {
  const accounts = new Map<string, { revision: number; documents: Map<string, RemoteDocument> }>();
  const deletedAccountIds = new Set<string>();
  const contentDocuments = new Map<string, unknown>();
  /** Runs before every request. A test can count its calls, delay it or make it reject. */
  const sendRequest = jest.fn(async () => undefined);

  function getAccount(accountId: string) {
    const account = accounts.get(accountId) ?? { revision: 0, documents: new Map() };
    accounts.set(accountId, account);
    return account;
  }

  async function verifyCredentials({ email, password }: Credentials) {
    await sendRequest();
    if (password !== PASSWORD) throw new CloudError('invalidCredentials');
    return { account: { accountId: email, email }, activate: async () => undefined };
  }

  const cloud: Cloud = {
    auth: {
      signIn: jest.fn(verifyCredentials),
      createAccount: jest.fn(verifyCredentials),
      sendPasswordReset: () => sendRequest(),
      signOut: async () => undefined,
    },
    openAccount: (accountId) => ({
      readRevision: () => sendRequest().then(() => getAccount(accountId).revision),
      async readChanges(name, cursor, handlePage) {
        await sendRequest();
        const documents = [...getAccount(accountId).documents.values()].filter(
          ({ collection, data }) => collection === name && Number(data.revision) > cursor,
        );
        if (documents.length > 0) await handlePage(documents);
      },
      async commitBatch(revision, documents) {
        await sendRequest();
        const account = getAccount(accountId);
        if (revision !== account.revision + 1) throw new CloudError('refused');
        account.revision = revision;
        for (const { collection, id, data } of documents) {
          account.documents.set(id, { collection, id, data: { ...data, revision } });
        }
      },
      hasDeletionMarker: () => sendRequest().then(() => deletedAccountIds.has(accountId)),
      readContentDocument: (path) => sendRequest().then(() => contentDocuments.get(path)),
      async deleteAccount() {
        await sendRequest();
        deletedAccountIds.add(accountId);
        accounts.delete(accountId);
      },
    }),
  };

  return {
    ...cloud,
    contentDocuments,
    sendRequest,
    listDocumentIds: (accountId: string) => [...getAccount(accountId).documents.keys()],
    /** Makes every request reject with `reason`, or succeed again if it is null. */
    failRequests(reason: FailureReason | null) {
      sendRequest.mockImplementation(async () => {
        if (reason) throw new CloudError(reason);
      });
    },
  };
}

export type MemoryCloud = ReturnType<typeof createMemoryCloud>;
