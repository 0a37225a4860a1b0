import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { type WriteContext } from '@/database/Database';
import { deleteContact, saveContact } from '@/database/repositories/contactRepository';
import { getReviewCounts, recordReview } from '@/database/repositories/flashcardRepository';
import { saveNote } from '@/database/repositories/noteRepository';
import { deletePipelineEntry, savePipelineEntry } from '@/database/repositories/pipelineRepository';
import { countPendingRows } from '@/database/repositories/syncRecordRepository';
import { buildContact, buildPipelineEntry, NOW } from '@tests/support/builders';

import {
  createDevicePair,
  createSignedInDevice,
  dumpRecords,
  syncDevices,
} from './support/devices';

const SEED = 20270109;
const CLOCK_OFFSETS_MS = [0, 600_000, -600_000];

const EDITS: Record<
  string,
  (context: WriteContext, id: string, notes: string) => Promise<unknown>
> = {
  saveEntry: (context, firmId, notes) =>
    savePipelineEntry(context, buildPipelineEntry({ firmId, notes })),
  deleteEntry: (context, firmId) => deletePipelineEntry(context, `firm-${firmId}`),
  saveContact: (context, id, notes) =>
    saveContact(context, buildContact({ id, notes, pipelineEntryId: `firm-${id}` })),
  deleteContact,
  saveNote: (context, id, notes) => saveNote(context, { subject: 'question', id, notes }),
  reviewCard: (context, cardId) => recordReview(context, { cardId, grade: 'good' }),
};

const stepArbitrary = record({
  deviceIndex: integer({ min: 0, max: 2 }),
  edit: constantFrom(...Object.keys(EDITS)),
  id: constantFrom('kkr', 'tpg'),
  sync: constantFrom('none', 'none', 'device', 'concurrent'),
});

it('converges on three devices after random edits, deletions and syncs', async () => {
  const property = asyncProperty(
    array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const { credentials, deviceA, deviceB } = await createDevicePair();
      const devices = [deviceA, deviceB, await createSignedInDevice(credentials)];

      for (const [stepIndex, { deviceIndex, edit, id, sync }] of steps.entries()) {
        const device = devices[deviceIndex]!;
        device.clock.now = NOW + stepIndex * 60_000 + CLOCK_OFFSETS_MS[deviceIndex]!;
        await device.write((context) => EDITS[edit]!(context, id, `Step ${stepIndex}.`));
        if (sync === 'device') await syncDevices(device);
        if (sync === 'concurrent') {
          await Promise.all(devices.map(({ manager }) => manager.runSync()));
        }
      }
      await syncDevices(...devices, ...devices);

      const reviewCount = steps.filter(({ edit }) => edit === 'reviewCard').length;
      for (const device of devices) {
        expect(await dumpRecords(device)).toEqual(await dumpRecords(deviceA));
        expect(await device.read(countPendingRows)).toBe(0);
        expect((await device.read(getReviewCounts)).get('2027-01-09') ?? 0).toBe(reviewCount);
      }
    },
  );

  await assert(property, { seed: SEED, numRuns: 5, endOnFailure: true });
}, 300_000);
