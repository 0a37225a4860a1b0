import { saveRecords } from '@/database/records';
import { cardProgressTable, dailyReviewTable } from '@/database/schema/flashcardTables';
import { lessonProgressTable } from '@/database/schema/lessonTables';
import { questionProgressTable, questionViewTable } from '@/database/schema/questionTables';
import { addCalendarDays, toCalendarDay } from '@/domain/dates/calendarDay';
import { RATINGS } from '@/domain/questions/questionProgress';
import { pickItem } from '@/domain/random/random';
import { bundledContent } from '@/services/content/bundledContent';

import { type SeedContext } from './SeedContext';

const STUDY_DAY_COUNT = 110;
const STREAK_DAY_COUNT = 12;
const TODAY_REVIEW_COUNT = 12;
const COMPLETED_LESSON_COUNT = 7;

function getReviewCount(daysAgo: number, { random }: SeedContext): number {
  if (daysAgo === 0) return TODAY_REVIEW_COUNT;
  const isSkipped = daysAgo === STREAK_DAY_COUNT || (daysAgo > STREAK_DAY_COUNT && random() < 0.35);
  return isSkipped ? 0 : 1 + Math.floor(random() * 22);
}

async function seedFlashcards(context: SeedContext): Promise<void> {
  const today = toCalendarDay(context.now);
  const schedules = bundledContent
    .cards()
    .filter(() => context.random() < 0.4)
    .map(({ id }) => ({
      id,
      ease: 2.5,
      intervalDays: 3,
      reps: 2,
      lapses: 0,
      dueDate: addCalendarDays(today, Math.floor(context.random() * 9) - 2),
      lastMissedOn: null,
    }));
  const dailyReviews = Array.from({ length: STUDY_DAY_COUNT }, (_, daysAgo) => {
    const date = addCalendarDays(today, -daysAgo);
    return { id: `${date}_sample`, date, reviewed: getReviewCount(daysAgo, context) };
  });
  await saveRecords(context, cardProgressTable, schedules);
  await saveRecords(context, dailyReviewTable, dailyReviews);
}

async function seedQuestions(context: SeedContext): Promise<void> {
  const { now, random } = context;
  const questions = bundledContent.questions().filter(({ free }) => random() < (free ? 0.7 : 0.15));
  await saveRecords(
    context,
    questionViewTable,
    questions.map(({ id }) => ({ id, lastSeenAt: now })),
  );
  await saveRecords(
    context,
    questionProgressTable,
    questions.map(({ id }) => ({
      id,
      rating: pickItem(RATINGS, random),
      bookmarked: random() < 0.2,
    })),
  );
}

export async function seedStudyProgress(context: SeedContext): Promise<void> {
  const lessons = bundledContent.lessons().slice(0, COMPLETED_LESSON_COUNT);
  await seedFlashcards(context);
  await seedQuestions(context);
  await saveRecords(
    context,
    lessonProgressTable,
    lessons.map(({ id }) => ({ id, completedAt: context.now })),
  );
}
