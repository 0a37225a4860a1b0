import { setLogLevel } from 'firebase/firestore/lite';

import { getEmulatorAddress } from '@dev/emulators/emulatorConfig';

const realFetch = globalThis.fetch;

type Interceptor = (sendRequest: () => Promise<Response>, url: string) => Promise<Response>;

export function restoreRequests() {
  globalThis.fetch = realFetch;
}

afterEach(restoreRequests);

/** Passes each request of the client SDK to `emulator` through `interceptor`. */
export function interceptRequests(emulator: 'firestore' | 'functions', interceptor: Interceptor) {
  globalThis.fetch = (input, options) => {
    const sendRequest = () => realFetch(input, options);
    const url = String(input);
    return url.includes(getEmulatorAddress(emulator))
      ? interceptor(sendRequest, url)
      : sendRequest();
  };
}

/** Returns a list that collects the method of each Firestore request, such as `commit`. */
export function recordFirestoreMethods() {
  const methods: string[] = [];
  interceptRequests('firestore', (sendRequest, url) => {
    methods.push(new URL(url).pathname.split(':').at(-1)!);
    return sendRequest();
  });
  return methods;
}

/** Runs `task` after the next batch has been built and before the server receives it. */
export function runBeforeNextCommit(task: () => Promise<unknown>) {
  interceptRequests('firestore', async (sendRequest, url) => {
    if (url.includes(':commit')) {
      restoreRequests();
      await task();
    }
    return sendRequest();
  });
}

/** Fails every Firestore request from `failureIndex` on. A lost `response` has reached the server. */
export function interruptConnection(failureIndex: number, lostPart: 'request' | 'response') {
  // The SDK would log each failed request.
  setLogLevel('silent');
  let requestIndex = -1;
  interceptRequests('firestore', async (sendRequest) => {
    requestIndex += 1;
    if (requestIndex < failureIndex) return sendRequest();
    if (requestIndex === failureIndex && lostPart === 'response') await sendRequest();
    throw new TypeError('fetch failed');
  });
}
