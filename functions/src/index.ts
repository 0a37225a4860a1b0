import { initializeApp } from 'firebase-admin/app';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';

initializeApp();

async function deleteUserIfPresent(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    const isAbsent = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAbsent) throw error;
  }
}

/** Deletes the caller's documents and Auth record. Each step is idempotent, so a retry is safe. */
export const deleteAccount = onCall({ timeoutSeconds: 300 }, async ({ auth }): Promise<void> => {
  if (!auth) throw new HttpsError('unauthenticated', 'deleteAccount requires a signed-in caller');
  const firestore = getFirestore();

  // An ID token outlives its user by up to an hour. The rules deny its uploads once this exists.
  await firestore.doc(`deletedUsers/${auth.uid}`).set({ deletedAt: FieldValue.serverTimestamp() });
  await firestore.recursiveDelete(firestore.doc(`users/${auth.uid}`));
  await deleteUserIfPresent(auth.uid);
});
