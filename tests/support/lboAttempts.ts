import { type WriteContext } from '@/database/Database';
import { saveRecords } from '@/database/records';
import { lboAttemptTable } from '@/database/schema/lboTables';
import { createLboAttempt } from '@/domain/lbo/attempts/createLboAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { bundledContent } from '@/services/content/bundledContent';

import { NOW } from './builders';

/** Defaults to the classic prompt (10 minutes, 19.9% and 2.48x), running since `NOW`. */
export function buildRunningAttempt({
  lboId = 'paper-lbo-classic',
  ...fields
}: Partial<LboAttempt> = {}): LboAttempt {
  const paperLbo = bundledContent.paperLbos().find(({ id }) => id === lboId)!;
  return { ...createLboAttempt({ paperLbo, isVariant: false }, 'attempt', NOW), ...fields };
}

/** Defaults to an attempt that was submitted after five minutes and awaits its answer. */
export function buildSubmittedAttempt(fields: Partial<LboAttempt> = {}) {
  return buildRunningAttempt({
    startedAt: NOW - 300_000,
    finishedAt: NOW,
    durationSec: 300,
    ...fields,
  });
}

/** Defaults to a correct answer. */
export function buildGradedAttempt(fields: Partial<LboAttempt> = {}) {
  return buildSubmittedAttempt({ isAnswered: true, answerIrr: 0.2, answerMoic: 2.5, ...fields });
}

export function createAttemptSeed(...attempts: LboAttempt[]) {
  return (context: WriteContext) => saveRecords(context, lboAttemptTable, attempts);
}
