import { FirebaseError } from 'firebase/app';

import { CloudError, type FailureReason } from '@/domain/account/CloudError';

const REQUEST_TIMEOUT_MS = 15_000;

const REASONS_BY_CODE: Record<string, FailureReason> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'sessionExpired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  // Firestore's codes have no prefix.
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  if (!(error instanceof FirebaseError)) return new CloudError('unreachable');
  return new CloudError(REASONS_BY_CODE[error.code] ?? 'refused');
}

/** Runs one SDK call with the timeout, and turns any failure into a `CloudError`. */
export async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new CloudError('timeout')), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw toCloudError(error);
  } finally {
    clearTimeout(timer);
  }
}
