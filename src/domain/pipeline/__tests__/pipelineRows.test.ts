import { buildPipelineEntry } from '@tests/support/builders';

import { buildPipelineRows, getDroppedEntryMove } from '../pipelineRows';

const ROWS = buildPipelineRows(
  [
    buildPipelineEntry({ id: 'c', stage: 'offer' }),
    buildPipelineEntry({ id: 'a' }),
    buildPipelineEntry({ id: 'b' }),
  ].map((entry) => ({ ...entry, contactCount: 0 })),
);

it('groups entries under a heading per stage, in stage order', () => {
  expect(ROWS.map((row) => row.id)).toEqual(['target', 'a', 'b', 'offer', 'c']);
});

it('reorders a row that is dropped within its stage', () => {
  expect(getDroppedEntryMove(ROWS, 1, 2)).toEqual({ entryId: 'a', stage: 'target', index: 1 });
});

it('moves a row that is dropped under another heading to that stage', () => {
  expect(getDroppedEntryMove(ROWS, 1, 3)).toEqual({ entryId: 'a', stage: 'offer', index: 0 });
});

it('puts a row that is dropped above the first heading at the top of that stage', () => {
  expect(getDroppedEntryMove(ROWS, 2, 0)).toEqual({ entryId: 'b', stage: 'target', index: 0 });
});
