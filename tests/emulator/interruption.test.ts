import { listContacts } from '@/database/repositories/contactRepository';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import { buildPipelineEntry } from '@tests/support/builders';

import { createDevicePair, dumpRecords, syncDevices } from './support/devices';
import {
  interruptConnection,
  recordFirestoreMethods,
  restoreRequests,
} from './support/interceptRequests';
import { buildContacts } from './support/sampleRecords';

const SYNC_METHODS = ['batchGet', ...Array<string>(5).fill('runQuery'), 'commit', 'commit'];

/** The next sync of device B must pull, merge an entry and push two batches. */
async function createDivergedPair() {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.seedRecords({
    pipelineEntries: [buildPipelineEntry({ notes: 'From A' })],
    contacts: buildContacts(2, 'a'),
  });
  await syncDevices(deviceA);
  deviceB.setClock('10:05');
  await deviceB.seedRecords({
    pipelineEntries: [buildPipelineEntry({ notes: 'From B' })],
    contacts: buildContacts(200, 'b'),
  });
  return { deviceA, deviceB };
}

it('sends the requests in SYNC_METHODS when none fails', async () => {
  const { deviceB } = await createDivergedPair();
  const methods = recordFirestoreMethods();

  await syncDevices(deviceB);

  expect(methods).toEqual(SYNC_METHODS);
});

// A read has no effect on the server, so losing its response equals losing the request.
const INTERRUPTIONS = SYNC_METHODS.flatMap((method, index) => [
  { method, index, lostPart: 'request' as const },
  ...(method === 'commit' ? [{ method, index, lostPart: 'response' as const }] : []),
]);

it.each(INTERRUPTIONS)(
  'loses nothing when the $lostPart of $method at index $index is lost',
  async ({ index, lostPart }) => {
    const { deviceA, deviceB } = await createDivergedPair();
    interruptConnection(index, lostPart);
    expect((await deviceB.manager.runSync()).failure).toBe('unreachable');

    restoreRequests();
    await syncDevices(deviceB, deviceA);

    expect(await deviceA.read(listContacts)).toHaveLength(202);
    expect(await deviceA.read(listPipelineEntries)).toMatchObject([{ notes: 'From A\n\nFrom B' }]);
    expect(await dumpRecords(deviceB)).toEqual(await dumpRecords(deviceA));
  },
);
