const PROGRESS_STAGES = [
  'target',
  'reachedOut',
  'headhunterCall',
  'firstRound',
  'modelingTest',
  'superday',
  'offer',
  'accepted',
] as const;

export const STAGES = [...PROGRESS_STAGES, 'rejected', 'withdrawn'] as const;
export type Stage = (typeof STAGES)[number];

export const TERMINAL_STAGES: readonly Stage[] = ['accepted', 'rejected', 'withdrawn'];
export const LAST_STAGE_INDEX = PROGRESS_STAGES.length - 1;

export const STAGE_LABELS: Record<Stage, string> = {
  target: 'Target',
  reachedOut: 'Reached out',
  headhunterCall: 'Headhunter call',
  firstRound: 'First round',
  modelingTest: 'Modeling test',
  superday: 'Superday',
  offer: 'Offer',
  accepted: 'Accepted',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

export function isTerminalStage(stage: Stage): boolean {
  return TERMINAL_STAGES.includes(stage);
}

/** Returns 0 for Target to 7 for Accepted, or null for Rejected and Withdrawn. */
export function getStageIndex(stage: Stage): number | null {
  const index = STAGES.indexOf(stage);
  return index <= LAST_STAGE_INDEX ? index : null;
}

/** Formats the progress of `stage` as `5/7`, or `Closed` for Rejected and Withdrawn. */
export function formatStageProgress(stage: Stage): string {
  const index = getStageIndex(stage);
  return index === null ? 'Closed' : `${index}/${LAST_STAGE_INDEX}`;
}
