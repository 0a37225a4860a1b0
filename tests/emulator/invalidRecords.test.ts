import { eq } from 'drizzle-orm';

import { findContact, listContacts, saveContact } from '@/database/repositories/contactRepository';
import { countPendingRows } from '@/database/repositories/syncRecordRepository';
import { contactTable } from '@/database/schema/contactTables';
import { syncStateTable } from '@/database/schema/syncTables';
import { buildContact } from '@tests/support/builders';

import { createDevicePair, createSignedInDevice, syncDevices } from './support/devices';
import { adminFirestore, listServerPaths } from './support/server';

describe('invalid records', () => {
  /** Device A has pushed two contacts, and a newer build has made `sam` unreadable. */
  async function createPairWithUnreadableContact() {
    const pair = await createDevicePair();
    await pair.deviceA.seedRecords({ contacts: [buildContact(), buildContact({ id: 'valid' })] });
    await syncDevices(pair.deviceA);
    const document = adminFirestore.doc(
      `users/${pair.deviceA.getAccountId()}/contacts/contact_sam`,
    );
    await document.update({ name: { first: 'Sam' } });
    return { ...pair, document };
  }

  it('reports an invalid local record and pushes the others', async () => {
    const device = await createSignedInDevice();
    await device.seedRecords({
      contacts: [buildContact({ id: 'oversized', notes: 'x'.repeat(20_001) }), buildContact()],
    });

    expect(await device.manager.runSync()).toMatchObject({ failure: null, skippedCount: 1 });
    expect(await listServerPaths(device.getAccountId())).toEqual(['contacts/contact_sam']);
    expect(await device.read(countPendingRows)).toBe(1);
  });

  it('reports an unreadable document and pulls the others', async () => {
    const { deviceB } = await createPairWithUnreadableContact();

    expect(await deviceB.manager.runSync()).toMatchObject({ failure: null, skippedCount: 1 });
    expect(await deviceB.read(listContacts)).toMatchObject([{ id: 'valid' }]);
  });

  it('does not overwrite a document that it could not read', async () => {
    const { deviceB, document } = await createPairWithUnreadableContact();
    deviceB.setClock('11:00');
    await deviceB.applyEdit(saveContact, buildContact());

    await syncDevices(deviceB, deviceB);

    expect((await document.get()).get('name')).toEqual({ first: 'Sam' });
  });

  it('pulls a skipped record again after a migration', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await deviceA.applyEdit(saveContact, buildContact());
    await syncDevices(deviceA, deviceB);
    await deviceB.write(async ({ orm }) => {
      await orm.delete(contactTable).where(eq(contactTable.id, 'sam'));
      await orm
        .update(syncStateTable)
        .set({ migrationCount: 0, unreadableDocumentIds: ['contact_sam'] });
    });

    expect((await deviceB.manager.runSync()).skippedCount).toBe(0);
    expect(await deviceB.read((context) => findContact(context, 'sam'))).toEqual(buildContact());
  });
});
