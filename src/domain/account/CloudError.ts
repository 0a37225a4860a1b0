export const FAILURE_MESSAGES = {
  offline: 'Connect to the internet and try again.',
  timeout: 'The server took too long to answer.',
  unreachable: "Hurdle can't reach the server right now.",
  refused: "The server didn't accept the request. If this keeps happening, update Hurdle.",
  conflict: 'Another device is syncing. Try again in a moment.',
  storage: 'Check that your phone has free storage.',
  invalidContent: "The new content doesn't work with this version of Hurdle.",
  invalidCredentials: "That email and password don't match an account.",
  invalidEmail: "That email address isn't valid.",
  emailInUse: 'An account already uses that email. Sign in instead.',
  weakPassword: 'Choose a longer password, with upper and lower case, a number and a symbol.',
  tooManyRequests: 'Too many attempts. Wait a few minutes and try again.',
  accountDisabled: 'This account has been disabled.',
  accountDeleted: 'Your account was deleted.',
  sessionExpired: 'Your sign-in expired, or the account was changed or deleted on another device.',
};
export type FailureReason = keyof typeof FAILURE_MESSAGES;

/** A failed account, sync or content request. It holds no record text, so it is safe to log. */
export class CloudError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(`The cloud request failed with reason ${reason}`);
    this.reason = reason;
  }
}

/** Every request rejects with a `CloudError`, so any other error comes from local storage. */
export function getFailureReason(error: unknown): FailureReason {
  return error instanceof CloudError ? error.reason : 'storage';
}

/** Returns true if no later request can succeed without a new sign-in. */
export function isSessionFailure(reason: FailureReason): boolean {
  return ['accountDeleted', 'accountDisabled', 'sessionExpired'].includes(reason);
}

/** Returns true if the same request can succeed later. */
export function isTransientFailure(reason: FailureReason): boolean {
  return ['offline', 'timeout', 'unreachable', 'refused', 'conflict', 'storage'].includes(reason);
}
