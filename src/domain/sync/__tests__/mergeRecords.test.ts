import { mergeRecords } from '../mergeRecords';
import { type SyncRecord } from '../syncRecord';

const NOW = 1000;

function buildRecord(fields: Partial<SyncRecord>): SyncRecord {
  return { id: 'firm-kkr', updatedAt: 100, deleted: false, creationId: 'server', ...fields };
}

describe('copies with one creationId', () => {
  const remote = buildRecord({ notes: 'Remote' });

  it('stores an unknown record as clean', () => {
    expect(mergeRecords(undefined, remote, NOW)).toEqual({ ...remote, isDirty: false });
  });

  it('keeps a later local copy as dirty', () => {
    const local = buildRecord({ notes: 'Local', updatedAt: 101 });

    expect(mergeRecords(local, remote, NOW)).toEqual({ ...local, isDirty: true });
  });

  it('takes the server copy on a tie', () => {
    const local = buildRecord({ notes: 'Local' });

    expect(mergeRecords(local, remote, NOW)).toEqual({ ...remote, isDirty: false });
  });
});

describe('independently created records', () => {
  function mergeIndependentRecords(local: Partial<SyncRecord>, remote: Partial<SyncRecord>) {
    return mergeRecords(buildRecord({ ...local, creationId: 'device' }), buildRecord(remote), NOW);
  }

  it('become a local edit with the creationId of the server', () => {
    expect(mergeIndependentRecords({}, {})).toMatchObject({
      creationId: 'server',
      updatedAt: 1000,
      isDirty: true,
    });
  });

  it('advance past both copies on a slow clock', () => {
    expect(mergeIndependentRecords({}, { updatedAt: 5000 }).updatedAt).toBe(5001);
  });

  it('keep a live local record over a later tombstone', () => {
    expect(
      mergeIndependentRecords({ notes: 'Local' }, { deleted: true, updatedAt: 200 }),
    ).toMatchObject({
      deleted: false,
      notes: 'Local',
    });
  });

  it('keep a live remote record over a later tombstone', () => {
    expect(
      mergeIndependentRecords({ deleted: true, updatedAt: 200 }, { notes: 'Remote' }),
    ).toMatchObject({
      deleted: false,
      notes: 'Remote',
    });
  });

  it('join their notes, the earlier first', () => {
    expect(
      mergeIndependentRecords({ notes: 'Second', updatedAt: 200 }, { notes: 'First' }).notes,
    ).toBe('First\n\nSecond');
  });

  it('do not repeat a note that the other contains', () => {
    expect(mergeIndependentRecords({ notes: 'Call' }, { notes: 'Call Sam' }).notes).toBe(
      'Call Sam',
    );
  });

  it('take the later stage', () => {
    expect(
      mergeIndependentRecords({ stage: 'firstRound', updatedAt: 200 }, { stage: 'offer' }).stage,
    ).toBe('firstRound');
  });

  it('never replace a stage with Target', () => {
    expect(
      mergeIndependentRecords({ stage: 'target', updatedAt: 200 }, { stage: 'offer' }).stage,
    ).toBe('offer');
  });
});

it('keeps a follow-up and a headhunter that a later, independent entry left blank', () => {
  const entry = { id: 'firm-kkr', deleted: false };
  const local = { ...entry, creationId: 'b', updatedAt: 2, followUpAt: null, headhunterId: null };
  const remote = { ...entry, creationId: 'a', updatedAt: 1, followUpAt: 500, headhunterId: 'cpi' };

  expect(mergeRecords(local, remote, 3)).toMatchObject({ followUpAt: 500, headhunterId: 'cpi' });
});
