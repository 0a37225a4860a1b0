import { screen } from '@testing-library/react-native';

import { type WriteContext } from '@/database/Database';
import { saveRecords } from '@/database/records';
import { questionProgressTable } from '@/database/schema/questionTables';
import { type QuestionCategory } from '@/domain/questions/question';
import { type Rating } from '@/domain/questions/questionProgress';
import { bundledContent } from '@/services/content/bundledContent';
import { buildCardProgress, YESTERDAY } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { buildGradedAttempt, createAttemptSeed } from '@tests/support/lboAttempts';
import { renderApp } from '@tests/support/renderApp';

function listQuestions(category: QuestionCategory) {
  return bundledContent.questions().filter((question) => question.category === category);
}

function buildRatings(category: QuestionCategory, ratings: Rating[]) {
  return ratings.map((rating, index) => ({
    id: listQuestions(category)[index].id,
    rating,
    bookmarked: false,
  }));
}

function seedRatings(context: WriteContext) {
  return saveRecords(context, questionProgressTable, [
    ...buildRatings('fit-story', ['strong', 'strong', 'ok']),
    ...buildRatings('markets', ['ok', 'weak']),
  ]);
}

it('invites a new candidate instead of showing zeros', async () => {
  await renderApp({ path: 'practice' });

  expect(screen.getByRole('button', { name: /^Find your weak spots/ })).toBeOnTheScreen();
  expect(screen.queryByText('0%')).not.toBeOnTheScreen();
});

it('averages the ratings of each category and lists the weakest first', async () => {
  await renderApp({ path: 'practice', seed: seedRatings });

  expect(
    screen.getByRole('button', { name: 'Readiness details, Markets 25%, Fit & story 83%' }),
  ).toBeOnTheScreen();
});

it('starts the drill with the weak question', async () => {
  await renderApp({ path: 'practice', seed: seedRatings });

  await pressButton('Drill weak spots');

  expect(
    screen.getByRole('heading', { name: listQuestions('markets')[1].prompt }),
  ).toBeOnTheScreen();
});

it('forecasts seven days of cards, with overdue ones under today', async () => {
  const cardProgress = ['2027-01-02', '2027-01-09', '2027-01-15', '2027-01-16'].map(
    (dueDate, index) => buildCardProgress({ id: bundledContent.cards()[index].id, dueDate }),
  );

  await renderApp({ path: 'readiness', cardProgress });

  expect(
    screen.getByLabelText('Today 2, Sun 0, Mon 0, Tue 0, Wed 0, Thu 0, Fri 1'),
  ).toBeOnTheScreen();
});

it('charts the time and result of each paper LBO attempt', async () => {
  const attempts = [
    buildGradedAttempt({ id: 'first', startedAt: YESTERDAY, durationSec: 540, answerIrr: 0.3 }),
    buildGradedAttempt({ id: 'second', durationSec: 400 }),
  ];

  await renderApp({ path: 'readiness', seed: createAttemptSeed(...attempts) });

  expect(screen.getByLabelText('Jan 8, 09:00, missed. Jan 9, 06:40, correct')).toBeOnTheScreen();
});
