import { listAgendaItems } from '@/database/repositories/agendaRepository';
import {
  deleteContact,
  listContacts,
  saveContact,
} from '@/database/repositories/contactRepository';
import { getReviewCounts, recordReview } from '@/database/repositories/flashcardRepository';
import { getNote, saveNote } from '@/database/repositories/noteRepository';
import { listOutreach, saveOutreach } from '@/database/repositories/outreachRepository';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import {
  getQuestionStatusById,
  recordQuestionView,
  updateQuestionProgress,
} from '@/database/repositories/questionRepository';
import { getPreferences, updatePreferences } from '@/database/repositories/settingsRepository';
import { buildContact, buildOutreach, buildPipelineEntry, TOMORROW } from '@tests/support/builders';

import { createDevicePair, syncDevices } from './support/devices';
import { runBeforeNextCommit } from './support/interceptRequests';

async function createPairWithContact() {
  const pair = await createDevicePair();
  pair.deviceA.setClock('09:00');
  await pair.deviceA.applyEdit(saveContact, buildContact());
  await syncDevices(pair.deviceA, pair.deviceB);
  return pair;
}

it.each([
  { clock: 'correct', firstSyncTime: '10:05', secondSyncTime: '10:11' },
  { clock: '10 minutes fast', firstSyncTime: '10:15', secondSyncTime: '10:21' },
])(
  'delivers an earlier edit that is pushed later when the clock of B is $clock',
  async ({ firstSyncTime, secondSyncTime }) => {
    const { deviceA, deviceB } = await createPairWithContact();
    deviceA.setClock('10:00');
    await deviceA.applyEdit(saveContact, buildContact({ notes: 'Edited offline' }));
    deviceB.setClock(firstSyncTime);
    await syncDevices(deviceB);
    deviceA.setClock('10:10');
    await syncDevices(deviceA);

    deviceB.setClock(secondSyncTime);
    await syncDevices(deviceB);

    expect(await deviceB.read(listContacts)).toMatchObject([{ notes: 'Edited offline' }]);
  },
);

it('keeps the later of two edits, whichever is pushed first', async () => {
  const { deviceA, deviceB } = await createPairWithContact();
  deviceA.setClock('10:00');
  await deviceA.applyEdit(saveContact, buildContact({ role: 'Earlier' }));
  deviceB.setClock('10:05');
  await deviceB.applyEdit(saveContact, buildContact({ role: 'Later' }));

  await syncDevices(deviceB, deviceA, deviceB);

  expect(await deviceA.read(listContacts)).toMatchObject([{ role: 'Later' }]);
  expect(await deviceB.read(listContacts)).toMatchObject([{ role: 'Later' }]);
});

it('does not let a stale edit overwrite a later deletion', async () => {
  const { deviceA, deviceB } = await createPairWithContact();
  deviceA.setClock('10:00');
  await deviceA.applyEdit(saveContact, buildContact({ notes: 'Stale' }));
  deviceB.setClock('10:05');
  await deviceB.applyEdit(deleteContact, 'sam');

  await syncDevices(deviceB, deviceA, deviceB);

  expect(await deviceA.read(listContacts)).toEqual([]);
  expect(await deviceB.read(listContacts)).toEqual([]);
});

it('ends with one entry, both notes and both contacts when two devices add one firm', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.seedRecords({
    pipelineEntries: [buildPipelineEntry({ stage: 'superday', notes: 'From A' })],
    contacts: [buildContact({ id: 'ann', name: 'Ann', pipelineEntryId: 'firm-kkr' })],
  });
  deviceB.setClock('10:05');
  await deviceB.seedRecords({
    pipelineEntries: [buildPipelineEntry({ stage: 'target', notes: 'From B' })],
    contacts: [buildContact({ id: 'bob', name: 'Bob', pipelineEntryId: 'firm-kkr' })],
  });

  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(await device.read(listPipelineEntries)).toMatchObject([
      { id: 'firm-kkr', stage: 'superday', notes: 'From A\n\nFrom B' },
    ]);
    expect(await device.read(listContacts)).toMatchObject([
      { name: 'Ann', pipelineEntryId: 'firm-kkr' },
      { name: 'Bob', pipelineEntryId: 'firm-kkr' },
    ]);
  }
});

it('keeps the note of A when B opens and rates the question later', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(saveNote, { subject: 'question', id: 'why-pe', notes: 'From A' });
  deviceB.setClock('10:05');
  await deviceB.applyEdit(recordQuestionView, 'why-pe');
  await deviceB.applyEdit(updateQuestionProgress, { id: 'why-pe', rating: 'weak' });

  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(await device.read((context) => getNote(context, 'question', 'why-pe'))).toBe('From A');
  }
});

it('keeps the rating of A when B opens the question later', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(updateQuestionProgress, { id: 'why-pe', rating: 'strong' });
  deviceB.setClock('10:05');
  await deviceB.applyEdit(recordQuestionView, 'why-pe');

  await syncDevices(deviceA, deviceB, deviceA);

  expect((await deviceA.read(getQuestionStatusById)).get('why-pe')?.rating).toBe('strong');
});

it('sums the review counts of two devices', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(recordReview, { cardId: 'first', grade: 'good' });
  await deviceB.applyEdit(recordReview, { cardId: 'second', grade: 'good' });

  await syncDevices(deviceA, deviceB, deviceA);

  expect(await deviceA.read(getReviewCounts)).toEqual(new Map([['2027-01-09', 2]]));
});

it('takes the preferences of the account on the first sync, even if they are older', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(updatePreferences, { dailyGoal: 50 });
  deviceB.setClock('10:05');
  await deviceB.applyEdit(updatePreferences, { dailyGoal: 20 });

  await syncDevices(deviceA, deviceB);

  expect((await deviceB.read(getPreferences)).dailyGoal).toBe(50);
});

it('takes the later preferences after the first sync', async () => {
  const { deviceA, deviceB } = await createPairWithContact();
  await deviceA.applyEdit(updatePreferences, { dailyGoal: 50 });
  await deviceB.applyEdit(updatePreferences, { dailyGoal: 35 });

  await syncDevices(deviceA, deviceB, deviceA);

  expect((await deviceA.read(getPreferences)).dailyGoal).toBe(35);
});

it('hides outreach, and its follow-up, that was added under a deleted contact', async () => {
  const { deviceA, deviceB } = await createPairWithContact();
  await deviceA.applyEdit(deleteContact, 'sam');
  await deviceB.applyEdit(saveOutreach, buildOutreach({ followUpAt: TOMORROW }));

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.read(listOutreach)).toEqual([]);
  expect(await deviceB.read((context) => listAgendaItems(context, '2027-01-09'))).toEqual([]);
});

it('pushes a row again if it was edited during its push', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(saveContact, buildContact());
  runBeforeNextCommit(() => deviceA.applyEdit(saveContact, buildContact({ notes: 'Mid-push' })));

  await syncDevices(deviceA, deviceA, deviceB);

  expect(await deviceB.read(listContacts)).toMatchObject([{ notes: 'Mid-push' }]);
});

it('pulls and pushes again within one sync when another device commits first', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.applyEdit(saveContact, buildContact({ id: 'ann' }));
  await deviceB.applyEdit(saveContact, buildContact({ id: 'bob' }));
  runBeforeNextCommit(() => syncDevices(deviceB));

  await syncDevices(deviceA, deviceB);

  expect(await deviceA.read(listContacts)).toHaveLength(2);
  expect(await deviceB.read(listContacts)).toHaveLength(2);
});
