import { eq, sum } from 'drizzle-orm';

import { indexById } from '@/domain/collections/collections';
import { type CalendarDay, toCalendarDay } from '@/domain/dates/calendarDay';
import { type CardProgress, createCardState, type Grade } from '@/domain/flashcards/cardState';
import { scheduleCard } from '@/domain/flashcards/scheduleCard';

import { type ReadContext, type WriteContext } from '../Database';
import { deleteRecords, findRecord, isLive, listRecords, saveRecords } from '../records';
import { ensureInstallationId } from './settingsRepository';
import { cardProgressTable, dailyReviewTable } from '../schema/flashcardTables';

/** What `undoReview` needs to reverse one review. */
export interface RecordedReview {
  cardId: string;
  day: CalendarDay;
  previousProgress: CardProgress | null;
}

export async function getCardProgressById(
  context: ReadContext,
): Promise<Map<string, CardProgress>> {
  return indexById(await listRecords(context, cardProgressTable));
}

/** Returns the number of reviews on each day, summed across installations. */
export async function getReviewCounts({ orm }: ReadContext): Promise<Map<CalendarDay, number>> {
  const rows = await orm
    .select({
      date: dailyReviewTable.date,
      reviewed: sum(dailyReviewTable.reviewed).mapWith(Number),
    })
    .from(dailyReviewTable)
    .where(isLive(dailyReviewTable))
    .groupBy(dailyReviewTable.date);
  return new Map(rows.map(({ date, reviewed }) => [date, reviewed]));
}

async function addToReviewCount(
  context: WriteContext,
  date: CalendarDay,
  increment: number,
): Promise<void> {
  const id = `${date}_${await ensureInstallationId(context)}`;
  const dailyReview = await findRecord(context, dailyReviewTable, id);
  const reviewed = Math.max(0, (dailyReview?.reviewed ?? 0) + increment);
  await saveRecords(context, dailyReviewTable, [{ id, date, reviewed }]);
}

export async function recordReview(
  context: WriteContext,
  { cardId, grade }: { cardId: string; grade: Grade },
): Promise<RecordedReview> {
  const day = toCalendarDay(context.now);
  const previousProgress = await findRecord(context, cardProgressTable, cardId);
  const state = scheduleCard(previousProgress ?? createCardState(day), grade, day);
  const lastMissedOn = grade === 'again' ? day : null;
  await saveRecords(context, cardProgressTable, [{ ...state, id: cardId, lastMissedOn }]);
  await addToReviewCount(context, day, 1);
  return { cardId, day, previousProgress };
}

export async function undoReview(context: WriteContext, review: RecordedReview): Promise<void> {
  if (review.previousProgress) {
    await saveRecords(context, cardProgressTable, [review.previousProgress]);
  } else {
    await deleteRecords(context, cardProgressTable, eq(cardProgressTable.id, review.cardId), {});
  }
  await addToReviewCount(context, review.day, -1);
}
