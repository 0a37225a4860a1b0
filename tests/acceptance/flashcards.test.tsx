import { screen } from '@testing-library/react-native';

import { getCardProgressById } from '@/database/repositories/flashcardRepository';
import { bundledContent } from '@/services/content/bundledContent';
import { buildCardProgress, FIRST_CARD_ID, parseTime, TOMORROW } from '@tests/support/builders';
import { doubleTapButton, pressButton } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const REVIEW_PATH = 'flashcards/review';

async function gradeCards(cardCount: number, grade = 'Good') {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton('Show answer');
    await pressButton(new RegExp(`^${grade}, \\d`));
  }
}

it('schedules a card with ease 2.5, interval 3 and 2 reps 8 days ahead on Good', async () => {
  const { database } = await renderApp({ path: REVIEW_PATH, cardProgress: [buildCardProgress()] });

  await pressButton('What IRR is a 2.0x return over five years?');
  await pressButton('Good, 8 days');

  const progress = (await database.read(getCardProgressById)).get(FIRST_CARD_ID);
  expect(progress).toMatchObject({ intervalDays: 8, dueDate: '2027-01-17' });
});

it("shows each deck's due, new and Premium counts", async () => {
  await renderApp({ path: 'flashcards', cardProgress: [buildCardProgress()] });

  expect(
    screen.getByRole('button', { name: 'LBO Concepts, 1 due · 19 new · 35 in Premium' }),
  ).toBeOnTheScreen();
});

it('keeps a locked card out of the queue although it is due', async () => {
  const lockedCard = bundledContent.cards().find((card) => !card.free);

  await renderApp({ path: REVIEW_PATH, cardProgress: [buildCardProgress({ id: lockedCard?.id })] });

  expect(screen.getByText('What IRR is a 2.0x return over five years?')).toBeOnTheScreen();
});

it('restores the card and the count on undo', async () => {
  const { database } = await renderApp({ path: REVIEW_PATH, cardProgress: [buildCardProgress()] });
  await gradeCards(1, 'Again');

  await pressButton('Undo last grade');

  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  expect((await database.read(getCardProgressById)).get(FIRST_CARD_ID)).toEqual(
    buildCardProgress(),
  );
});

it('grades once on a double tap', async () => {
  await renderApp({ path: REVIEW_PATH });

  await pressButton('Show answer');
  await doubleTapButton(/^Good/);

  expect(screen.getByText('1 of 20')).toBeOnTheScreen();
});

it('resumes a review after a restart', async () => {
  const { restartApp } = await renderApp({ path: REVIEW_PATH });
  await gradeCards(2);

  await restartApp();

  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

it('resets the count at midnight while the screen is open', async () => {
  await renderApp({ path: REVIEW_PATH, now: parseTime('2027-01-09T23:59') });
  await gradeCards(1);

  await advanceTimers(60_000);

  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

it('resets the count on return to the foreground the next day', async () => {
  const { resumeApp } = await renderApp({ path: REVIEW_PATH });
  await gradeCards(1);

  await resumeApp(TOMORROW);

  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

describe('at the daily goal', () => {
  it('offers to continue with the cards that are still due', async () => {
    const cardProgress = bundledContent
      .cards()
      .slice(0, 7)
      .map(({ id }) => buildCardProgress({ id }));
    await renderApp({ path: REVIEW_PATH, preferences: { dailyGoal: 5 }, cardProgress });
    await gradeCards(5);

    await pressButton('Continue with 2 due cards');
    await gradeCards(1);

    expect(screen.getByText('6 of 5')).toBeOnTheScreen();
  });

  it('goes over missed cards with no effect on their schedule', async () => {
    const { database } = await renderApp({ path: REVIEW_PATH, preferences: { dailyGoal: 5 } });
    await gradeCards(1, 'Again');
    await gradeCards(4);
    const progressBefore = await database.read(getCardProgressById);

    await pressButton('Go over 1 missed card');
    await pressButton('Show answer');
    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'Goal reached' })).toBeOnTheScreen();
    expect(await database.read(getCardProgressById)).toEqual(progressBefore);
  });
});
