import { type RemoteAccount } from './RemoteAccount';
import { type Auth } from '../auth/Auth';

/** The hosted backend. Every request times out after 15 s and rejects only with a `CloudError`. */
export interface Cloud {
  auth: Auth;
  openAccount(accountId: string): RemoteAccount;
}
