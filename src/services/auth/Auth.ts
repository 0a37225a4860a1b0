import { type Account, type Credentials } from '@/domain/account/account';

/** Credentials that the server has accepted. The device stays signed out until `activate`. */
export interface VerifiedSignIn {
  account: Account;
  activate(): Promise<void>;
}

export interface Auth {
  signIn(credentials: Credentials): Promise<VerifiedSignIn>;
  createAccount(credentials: Credentials): Promise<VerifiedSignIn>;
  /** Resolves whether or not an account uses `email`. */
  sendPasswordReset(email: string): Promise<void>;
  /** Discards the stored tokens. It needs no connection. */
  signOut(): Promise<void>;
}
