import { describeRemoval } from '../removalWarnings';

it('adds no warning when the account holds everything', () => {
  expect(describeRemoval('Sign out?', 'If so', { pendingCount: 0, dealNames: [] })).toBe(
    'Sign out?',
  );
});

it('names the unsynced changes and every deal', () => {
  expect(
    describeRemoval('Sign out?', 'If so', { pendingCount: 3, dealNames: ['Atlas', 'Falcon'] }),
  ).toBe(
    'Sign out?\n\nIf so, you lose 3 changes not yet synced and 2 deal sheets (Atlas, Falcon).',
  );
});
