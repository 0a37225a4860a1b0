import { type Stage, STAGE_LABELS, STAGES } from '@/domain/pipeline/stage';

import { getLabelKey } from './csvFields';

const BLANK_CELL_PATTERN = /^[-–—]*$/;

/** "Passed" and "Declined" are absent because they do not say which side ended the process. */
const STAGE_ALIASES: Record<Stage, string[]> = {
  target: ['Targeting', 'Not started', 'To contact', 'Researching'],
  reachedOut: ['Contacted', 'Emailed', 'Applied', 'Outreach', 'Networking', 'Coffee chat'],
  headhunterCall: ['Headhunter', 'HH call', 'Recruiter call', 'Recruiter screen'],
  firstRound: ['1st round', 'Round 1', 'R1', 'First interview', '1st interview', 'Interviewing'],
  modelingTest: ['Modelling test', 'Model test', 'LBO test', 'Case study'],
  superday: ['Final round', 'Finals'],
  offer: ['Offered', 'Offer received'],
  accepted: ['Offer accepted', 'Signed'],
  rejected: ['Rejection', 'Dinged'],
  withdrawn: ['Withdrew', 'Dropped out'],
};

const STAGES_BY_KEY = new Map(
  STAGES.flatMap((stage) =>
    [STAGE_LABELS[stage], ...STAGE_ALIASES[stage]].map(
      (label) => [getLabelKey(label), stage] as const,
    ),
  ),
);

/** Returns the stage that `text` names, Target if it is blank, or null if it is unknown. */
export function parseStage(text: string): Stage | null {
  if (BLANK_CELL_PATTERN.test(text)) return 'target';
  return STAGES_BY_KEY.get(getLabelKey(text)) ?? null;
}
