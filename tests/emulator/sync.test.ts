import { saveRecords } from '@/database/records';
import {
  deleteContact,
  listContacts,
  saveContact,
} from '@/database/repositories/contactRepository';
import { saveDeal } from '@/database/repositories/dealRepository';
import { getReviewCounts, recordReview } from '@/database/repositories/flashcardRepository';
import {
  deletePipelineEntry,
  listPipelineEntries,
} from '@/database/repositories/pipelineRepository';
import { lboAttemptTable } from '@/database/schema/lboTables';
import { EMPTY_DEAL_VALUES } from '@/domain/deals/deal';
import {
  buildContact,
  buildEvent,
  buildOutreach,
  buildPipelineEntry,
} from '@tests/support/builders';

import {
  createCredentials,
  createDevicePair,
  createSignedInDevice,
  dumpRecords,
  syncDevices,
} from './support/devices';
import { recordFirestoreMethods } from './support/interceptRequests';
import {
  buildContacts,
  buildFinishedAttempt,
  ONE_RECORD_OF_EACH_TYPE,
} from './support/sampleRecords';
import { adminFirestore, listServerPaths, readServerDocuments } from './support/server';

describe('delivery', () => {
  it('gives device B both entries of device A after sign-in', async () => {
    const credentials = createCredentials();
    const deviceA = await createSignedInDevice(credentials);
    await deviceA.seedRecords({
      pipelineEntries: [
        buildPipelineEntry({ firmId: null }),
        buildPipelineEntry({ firmId: 'kkr' }),
      ],
    });
    await syncDevices(deviceA);

    const deviceB = await createSignedInDevice(credentials);
    await syncDevices(deviceB);

    expect(await deviceB.read(listPipelineEntries)).toMatchObject([
      { firmName: 'Example Ridge' },
      { firmName: 'KKR' },
    ]);
  });

  it('reports offline, and sends the five reviews after the connection returns', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    deviceA.setFakes({ network: 'offline' });
    for (const cardId of ['a', 'b', 'c', 'd', 'e']) {
      await deviceA.applyEdit(recordReview, { cardId, grade: 'good' });
    }
    expect((await deviceA.manager.runSync()).failure).toBe('offline');

    deviceA.setFakes({ network: 'online' });
    await syncDevices(deviceA, deviceB);

    expect(await deviceB.read(getReviewCounts)).toEqual(new Map([['2027-01-09', 5]]));
  });

  it('copies every column of every record type', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await deviceA.seedRecords(ONE_RECORD_OF_EACH_TYPE);

    await syncDevices(deviceA, deviceB);

    const records = await dumpRecords(deviceB);
    expect(Object.values(records).filter((rows) => rows.length !== 1)).toEqual([]);
    expect(records).toEqual(await dumpRecords(deviceA));
  });

  it('delivers 401 records across batches and pages', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await deviceA.seedRecords({ contacts: buildContacts(401) });

    await syncDevices(deviceA, deviceB);

    expect(await deviceB.read(listContacts)).toHaveLength(401);
  });

  it('delivers a note of 20,000 UTF-16 units', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    const contact = buildContact({ notes: '📈'.repeat(10_000) });
    await deviceA.applyEdit(saveContact, contact);

    await syncDevices(deviceA, deviceB);

    expect(await deviceB.read(listContacts)).toEqual([contact]);
  });

  it('reads one document and writes none when nothing has changed', async () => {
    const device = await createSignedInDevice();
    await device.seedRecords(ONE_RECORD_OF_EACH_TYPE);
    await syncDevices(device);
    const methods = recordFirestoreMethods();

    await syncDevices(device);

    expect(methods).toEqual(['batchGet']);
  });

  it('pushes a record once when syncs are requested together', async () => {
    const device = await createSignedInDevice();
    await device.applyEdit(saveContact, buildContact());
    const methods = recordFirestoreMethods();

    await Promise.all([syncDevices(device), syncDevices(device), syncDevices(device)]);

    expect(methods.filter((method) => method === 'commit')).toHaveLength(1);
  });

  it('uploads everything again after the server loses the account data', async () => {
    const device = await createSignedInDevice();
    await device.applyEdit(saveContact, buildContact());
    await syncDevices(device);
    await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${device.getAccountId()}`));

    await syncDevices(device);

    expect(await listServerPaths(device.getAccountId())).toEqual(['contacts/contact_sam']);
  });
});

describe('data that stays on the device', () => {
  it('sends no deal text to Firestore', async () => {
    const device = await createSignedInDevice();
    await device.seedRecords(ONE_RECORD_OF_EACH_TYPE);
    await device.applyEdit(saveDeal, {
      ...EMPTY_DEAL_VALUES,
      codeName: 'Project Falcon',
      thesis: 'Falcon has pricing power',
    });

    await syncDevices(device);

    const documents = await readServerDocuments(device.getAccountId());
    expect(Object.keys(documents)).toHaveLength(14);
    expect(JSON.stringify(documents)).not.toContain('Falcon');
  });

  it('sends no device settings', async () => {
    const device = await createSignedInDevice();
    await device.seedRecords({ deviceSettings: { premium: true } });

    await syncDevices(device);

    expect(await listServerPaths(device.getAccountId())).toEqual([]);
  });

  it('leaves out an unfinished LBO attempt without reporting it', async () => {
    const device = await createSignedInDevice();
    await device.write((context) =>
      saveRecords(context, lboAttemptTable, [buildFinishedAttempt({ finishedAt: null })]),
    );

    expect((await device.manager.runSync()).skippedCount).toBe(0);
    expect(await listServerPaths(device.getAccountId())).toEqual([]);
  });

  it('leaves no personal text in a tombstone', async () => {
    const device = await createSignedInDevice();
    await device.seedRecords({
      pipelineEntries: [buildPipelineEntry({ firmName: 'private', notes: 'private' })],
      events: [buildEvent({ location: 'private', debrief: 'private' })],
      contacts: [buildContact({ name: 'private', email: 'private', notes: 'private' })],
      outreach: [buildOutreach({ summary: 'private' })],
    });
    await syncDevices(device);

    await device.applyEdit(deletePipelineEntry, 'firm-kkr');
    await device.applyEdit(deleteContact, 'sam');
    await syncDevices(device);

    expect(JSON.stringify(await readServerDocuments(device.getAccountId()))).not.toContain(
      'private',
    );
  });
});
