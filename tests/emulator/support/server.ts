import { openEmulatorFirestore } from '../../../scripts/emulators/openEmulatorFirestore';

export const adminFirestore = openEmulatorFirestore();

afterAll(() => adminFirestore.terminate());

/** Returns the fields of every document below `users/{accountId}`, by its relative path. */
export async function readServerDocuments(accountId: string) {
  const fieldsByPath: Record<string, Record<string, unknown>> = {};
  for (const collection of await adminFirestore.doc(`users/${accountId}`).listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      fieldsByPath[`${collection.id}/${snapshot.id}`] = snapshot.data();
    }
  }
  return fieldsByPath;
}

export async function listServerPaths(accountId: string) {
  return Object.keys(await readServerDocuments(accountId));
}
