import { applyTimerAction, getTimerState } from '../caseTimer';

const TIME_LIMIT_SEC = 600;
const IDLE_TIMER = { timerStartedAt: null, elapsedSec: 0 };
const PAUSED_TIMER = { timerStartedAt: null, elapsedSec: 100 };
const RUNNING_TIMER = { timerStartedAt: 1_000_000, elapsedSec: 100 };

describe('getTimerState', () => {
  it.each([
    ['is idle before the first start', IDLE_TIMER, 1_000_000, 'idle', 600],
    ['holds while paused', PAUSED_TIMER, 9_000_000, 'paused', 500],
    ['adds the current interval to the earlier ones', RUNNING_TIMER, 1_030_000, 'running', 470],
    ['runs until the last millisecond', RUNNING_TIMER, 1_499_999, 'running', 1],
    ['expires at the time limit', RUNNING_TIMER, 1_500_000, 'expired', 0],
    ['stays at zero after the time limit', RUNNING_TIMER, 9_000_000, 'expired', 0],
    ['gains no time when the clock moves back', RUNNING_TIMER, 0, 'running', 500],
  ])('%s', (_, timer, now, status, remainingSec) => {
    expect(getTimerState(timer, TIME_LIMIT_SEC, now)).toEqual({ status, remainingSec });
  });
});

describe('applyTimerAction', () => {
  it('keeps the elapsed time on resume', () => {
    expect(applyTimerAction(PAUSED_TIMER, 'start', 5000)).toEqual({
      timerStartedAt: 5000,
      elapsedSec: 100,
    });
  });

  it('ignores a start while running', () => {
    expect(applyTimerAction(RUNNING_TIMER, 'start', 1_030_000)).toEqual(RUNNING_TIMER);
  });

  it('adds the current interval on pause', () => {
    expect(applyTimerAction(RUNNING_TIMER, 'pause', 1_030_000)).toEqual({
      timerStartedAt: null,
      elapsedSec: 130,
    });
  });

  it('clears the elapsed time on reset', () => {
    expect(applyTimerAction(RUNNING_TIMER, 'reset', 1_030_000)).toEqual(IDLE_TIMER);
  });
});
