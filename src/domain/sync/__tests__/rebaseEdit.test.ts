import { rebaseEdit } from '../rebaseEdit';

const original = { stage: 'target', notes: 'Original', contactIds: ['sam'] };

it('keeps a synced change to a field that the form did not change', () => {
  const values = { stage: 'target', notes: 'Edited', contactIds: ['sam'] };
  const current = { stage: 'offer', notes: 'Original', contactIds: ['pat'] };

  expect(rebaseEdit({ original, values }, current)).toEqual({
    stage: 'offer',
    notes: 'Edited',
    contactIds: ['pat'],
  });
});

it("takes the form's value for a field that both sides changed", () => {
  expect(
    rebaseEdit({ original, values: { stage: 'superday' } }, { ...original, stage: 'offer' }).stage,
  ).toBe('superday');
});

it('keeps both texts of a note that both sides changed', () => {
  expect(
    rebaseEdit({ original, values: { notes: 'Edited' } }, { ...original, notes: 'Synced' }).notes,
  ).toBe('Synced\n\nEdited');
});
