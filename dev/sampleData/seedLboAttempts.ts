import { addSeconds } from 'date-fns/addSeconds';

import { saveRecords } from '@/database/records';
import { lboAttemptTable } from '@/database/schema/lboTables';
import { getAttemptCompletion } from '@/domain/lbo/attempts/attemptTimer';
import { createLboAttempt } from '@/domain/lbo/attempts/createLboAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { calculateLboAnswer } from '@/domain/lbo/lboAnswer';
import { roundToDecimals } from '@/domain/numbers/rounding';
import { bundledContent } from '@/services/content/bundledContent';

import { getSampleTime } from './getSampleTime';
import { type SeedContext } from './SeedContext';

interface SampleAttempt {
  slug: string;
  daysAgo: number;
  durationSec: number;
  /** The answers as a multiple of the correct ones. Omitted if the answer step was skipped. */
  answerRatio?: number;
  selfGrade?: number;
  isVariant?: boolean;
  notes?: string;
}

const SAMPLE_ATTEMPTS: SampleAttempt[] = [
  { slug: 'classic', daysAgo: 21, durationSec: 600, selfGrade: 2, notes: 'EV 1,000, debt 500' },
  {
    slug: 'classic',
    daysAgo: 19,
    durationSec: 492,
    answerRatio: 1,
    selfGrade: 4,
    notes: 'EV 1,000, debt 500, equity 500\nEBITDA 110 120 130 140 150\nInterest 40 a year',
  },
  { slug: 'growth-and-fees', daysAgo: 16, durationSec: 655, answerRatio: 1.08, selfGrade: 3 },
  { slug: 'growth-and-fees', daysAgo: 13, durationSec: 581, answerRatio: 1, selfGrade: 4 },
  { slug: 'cash-sweep', daysAgo: 9, durationSec: 804, answerRatio: 1, selfGrade: 4 },
  { slug: 'classic', daysAgo: 6, durationSec: 418, answerRatio: 1, selfGrade: 5, isVariant: true },
  { slug: 'dividend-recap', daysAgo: 3, durationSec: 1200, answerRatio: 1, selfGrade: 3 },
  { slug: 'solve-price', daysAgo: 1, durationSec: 947, answerRatio: 1.04 },
];

function buildAttempt(sample: SampleAttempt, index: number, now: number): LboAttempt {
  const { slug, answerRatio, selfGrade = null, isVariant = false, notes = '' } = sample;
  const paperLbo = bundledContent.paperLbos().find(({ id }) => id === `paper-lbo-${slug}`);
  if (!paperLbo) throw new Error(`slug must identify a bundled paper LBO, received ${slug}`);

  const startedAt = getSampleTime(now, -sample.daysAgo, 20 + (index % 4) * 0.75);
  const attempt = createLboAttempt({ paperLbo, isVariant }, `sample-attempt-${index}`, startedAt);
  const { irr, moic, solved } = calculateLboAnswer(attempt.problem);
  return {
    ...attempt,
    ...getAttemptCompletion(attempt, addSeconds(startedAt, sample.durationSec).getTime()),
    ...(answerRatio !== undefined && {
      answerIrr: roundToDecimals(irr * answerRatio, 2),
      answerMoic: roundToDecimals(moic * answerRatio, 1),
      answerSolved: solved && roundToDecimals(solved.value * answerRatio, 0),
    }),
    isAnswered: true,
    selfGrade,
    notes,
  };
}

export function seedLboAttempts(context: SeedContext): Promise<void> {
  const attempts = SAMPLE_ATTEMPTS.map((sample, index) => buildAttempt(sample, index, context.now));
  return saveRecords(context, lboAttemptTable, attempts);
}
