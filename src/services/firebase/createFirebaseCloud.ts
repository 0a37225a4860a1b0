import {
  collection,
  doc,
  type DocumentSnapshot,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { CloudError } from '@/domain/account/CloudError';

import { createFirebaseAuth } from './createFirebaseAuth';
import { type FirebaseClients } from './initializeFirebase';
import { sendRequest } from './sendRequest';
import { type Cloud } from '../sync/Cloud';
import { type RemoteAccount } from '../sync/RemoteAccount';

const PAGE_SIZE = 300;

function openAccount(
  { auth, firestore, functions }: FirebaseClients,
  accountId: string,
): RemoteAccount {
  const accountDocument = doc(firestore, 'users', accountId);

  function sendAuthenticatedRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return sendRequest(async () => {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== accountId) throw new CloudError('sessionExpired');
      // Functions would hide a failed token refresh and call without a token.
      await auth.currentUser.getIdToken();
      return request();
    });
  }

  function readDocument(path: string): Promise<DocumentSnapshot> {
    return sendAuthenticatedRequest(() => getDoc(doc(firestore, path)));
  }

  return {
    readRevision: async () => (await readDocument(accountDocument.path)).get('revision') ?? 0,

    async readChanges(name, cursor, handlePage) {
      const firstPageQuery = query(
        collection(accountDocument, name),
        where('revision', '>', cursor),
        orderBy('revision'),
        limit(PAGE_SIZE),
      );
      let pageQuery = firstPageQuery;
      while (true) {
        const { docs } = await sendAuthenticatedRequest(() => getDocs(pageQuery));
        if (docs.length === 0) return;
        await handlePage(
          docs.map((snapshot) => ({ collection: name, id: snapshot.id, data: snapshot.data() })),
        );
        if (docs.length < PAGE_SIZE) return;
        pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
      }
    },

    commitBatch: (revision, documents) =>
      sendAuthenticatedRequest(() => {
        const batch = writeBatch(firestore).set(accountDocument, { revision });
        for (const { collection: name, id, data } of documents) {
          batch.set(doc(accountDocument, name, id), { ...data, revision });
        }
        return batch.commit();
      }),

    hasDeletionMarker: async () => (await readDocument(`deletedUsers/${accountId}`)).exists(),

    readContentDocument: async (path) => (await readDocument(path)).data(),

    async deleteAccount() {
      await sendAuthenticatedRequest(() => httpsCallable(functions, 'deleteAccount')());
    },
  };
}

export function createFirebaseCloud(clients: FirebaseClients): Cloud {
  return {
    auth: createFirebaseAuth(clients),
    openAccount: (accountId) => openAccount(clients, accountId),
  };
}
