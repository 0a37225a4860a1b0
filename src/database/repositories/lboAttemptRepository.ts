import { eq, isNull } from 'drizzle-orm';

import { type LboAnswers } from '@/domain/lbo/attempts/answerParts';
import {
  getAttemptCompletion,
  getDeadline,
  isAttemptExpired,
} from '@/domain/lbo/attempts/attemptTimer';
import { type AttemptRequest, createLboAttempt } from '@/domain/lbo/attempts/createLboAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, listRecords, saveRecords, updateRecords } from '../records';
import { lboAttemptTable as table } from '../schema/lboTables';

export function listLboAttempts(context: ReadContext): Promise<LboAttempt[]> {
  return listRecords(context, table, { orderBy: [table.startedAt, table.id] });
}

function listRunningAttempts(context: ReadContext): Promise<LboAttempt[]> {
  return listRecords(context, table, { where: isNull(table.finishedAt) });
}

/** Returns the earliest deadline among the running attempts, or null if none is running. */
export async function getNextLboDeadline(context: ReadContext): Promise<number | null> {
  const deadlines = (await listRunningAttempts(context)).map(getDeadline);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

export function updateLboAttempt(
  context: WriteContext,
  id: string,
  changes: Partial<LboAttempt>,
): Promise<void> {
  return updateRecords(context, table, eq(table.id, id), changes);
}

/** Stores as timed out each running attempt whose deadline is at or before `time`. */
export async function expireLboAttempts(context: WriteContext, time: number): Promise<void> {
  for (const attempt of await listRunningAttempts(context)) {
    if (isAttemptExpired(attempt, time)) {
      await updateLboAttempt(context, attempt.id, getAttemptCompletion(attempt, time));
    }
  }
}

/** Returns the id of a new attempt, or of the attempt at the same prompt that is still running. */
export async function startLboAttempt(
  context: WriteContext,
  request: AttemptRequest,
): Promise<string> {
  await expireLboAttempts(context, context.now);
  const runningAttempts = await listRunningAttempts(context);
  const runningAttempt = runningAttempts.find(({ lboId }) => lboId === request.paperLbo.id);
  if (runningAttempt) return runningAttempt.id;

  const attempt = createLboAttempt(request, context.createId(), context.now);
  await saveRecords(context, table, [attempt]);
  return attempt.id;
}

/** Stops the timer. A finished attempt is left unchanged. */
export async function finishLboAttempt(context: WriteContext, id: string): Promise<void> {
  const attempt = await findRecord(context, table, id);
  if (!attempt || attempt.finishedAt !== null) return;
  await updateLboAttempt(context, id, getAttemptCompletion(attempt, context.now));
}

/** Stores `answers` once. They are final because storing them reveals the solution. */
export async function answerLboAttempt(
  context: WriteContext,
  id: string,
  answers: LboAnswers,
): Promise<void> {
  const attempt = await findRecord(context, table, id);
  if (!attempt || attempt.isAnswered) return;
  await updateLboAttempt(context, id, { ...answers, isAnswered: true });
}
