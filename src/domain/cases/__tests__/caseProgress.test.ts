import { countCheckedDeliverables, createCaseProgress, isCaseStarted } from '../caseProgress';

const INITIAL_PROGRESS = createCaseProgress('case-example');

it('does not count a deliverable that is no longer in the case', () => {
  const progress = { ...INITIAL_PROGRESS, checkedDeliverableIndexes: [1, 5] };

  expect(countCheckedDeliverables(progress, ['Model', 'Memo'])).toBe(1);
});

it.each([
  [{}, false],
  [{ timerStartedAt: 1000 }, true],
  [{ elapsedSec: 1 }, true],
  [{ checkedDeliverableIndexes: [0] }, true],
])('reports progress with %j as started: %s', (changes, expected) => {
  expect(isCaseStarted({ ...INITIAL_PROGRESS, ...changes })).toBe(expected);
});
