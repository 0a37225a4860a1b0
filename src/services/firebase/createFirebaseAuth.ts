import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

import { type Credentials } from '@/domain/account/account';
import { getFailureReason } from '@/domain/account/CloudError';

import { type FirebaseClients } from './initializeFirebase';
import { sendRequest } from './sendRequest';
import { type Auth, type VerifiedSignIn } from '../auth/Auth';

export function createFirebaseAuth({ auth, verificationAuth }: FirebaseClients): Auth {
  function verifyCredentials(
    authenticate: typeof signInWithEmailAndPassword,
    { email, password }: Credentials,
  ): Promise<VerifiedSignIn> {
    return sendRequest(async () => {
      const { user } = await authenticate(verificationAuth, email, password);
      await signOut(verificationAuth);
      return {
        account: { accountId: user.uid, email: user.email ?? email },
        activate: () => sendRequest(() => updateCurrentUser(auth, user)),
      };
    });
  }

  return {
    signIn: (credentials) => verifyCredentials(signInWithEmailAndPassword, credentials),

    async createAccount(credentials) {
      try {
        return await verifyCredentials(createUserWithEmailAndPassword, credentials);
      } catch (error) {
        if (getFailureReason(error) !== 'emailInUse') throw error;
        // An attempt that timed out may have created the account, in which case Retry signs in.
        return verifyCredentials(signInWithEmailAndPassword, credentials).catch(() => {
          throw error;
        });
      }
    },

    async sendPasswordReset(email) {
      try {
        await sendRequest(() => sendPasswordResetEmail(verificationAuth, email));
      } catch (error) {
        // A project without email enumeration protection rejects an unknown address.
        if (getFailureReason(error) !== 'invalidCredentials') throw error;
      }
    },

    signOut: () => sendRequest(() => signOut(auth)),
  };
}
