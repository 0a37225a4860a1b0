import { fireEvent, screen } from '@testing-library/react-native';

import { bundledContent } from '@/services/content/bundledContent';
import { enterText, pressButton, pressRadio, pressTab } from '@tests/support/interactions';
import {
  answerMockQuestions,
  LAST_FREE_QUESTION,
  LOCKED_QUESTION,
  rateQuestion,
  RESUME_QUESTION,
  createQuestionProgressSeed,
  selectStatusFilter,
} from '@tests/support/questions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const PAYWALL_TEXT = 'Be ready the night the calls start';

describe('question 31 of the PE track', () => {
  async function pressLockedRow() {
    fireEvent.scroll(screen.getByText(RESUME_QUESTION.prompt), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1800 },
        contentSize: { width: 390, height: 11_560 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTimers();
    await pressButton(LOCKED_QUESTION.prompt);
  }

  it('follows the last free question', () => {
    const questions = bundledContent.questions().filter(({ track }) => track === 'pe');

    expect(questions.slice(29, 31)).toMatchObject([
      { id: LAST_FREE_QUESTION.id, free: true },
      { id: LOCKED_QUESTION.id, free: false },
    ]);
  });

  it('opens the Paywall for a free user', async () => {
    await renderApp({ path: 'questions' });

    await pressLockedRow();

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('returns to the list when the Paywall closes', async () => {
    await renderApp({ path: 'questions' });

    await pressLockedRow();
    await pressButton('Close');

    expect(screen.getByRole('button', { name: LOCKED_QUESTION.prompt })).toBeOnTheScreen();
  });

  it('opens after a purchase', async () => {
    await renderApp({ path: `questions/${LOCKED_QUESTION.id}` });

    await pressButton(/^Subscribe/);
    await pressButton('Reveal answer');

    expect(screen.getByText(LOCKED_QUESTION.answer)).toBeOnTheScreen();
  });
});

describe('a free user', () => {
  it('gets the Paywall from a link to a locked question', async () => {
    await renderApp({ path: `questions/${LOCKED_QUESTION.id}` });

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('gets the Paywall when the next question is locked', async () => {
    await renderApp({ path: 'questions?category=markets' });

    await pressButton(LAST_FREE_QUESTION.prompt);
    await pressButton('Reveal answer');
    await pressButton('Next question');

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('gets the Paywall from a locked search result', async () => {
    await renderApp({ path: 'questions' });

    await enterText('Search questions', 'investor start banking');
    await pressButton(LOCKED_QUESTION.prompt);

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('gets the Paywall from a bookmark on a locked question', async () => {
    await renderApp({
      path: 'questions',
      seed: createQuestionProgressSeed({ id: LOCKED_QUESTION.id, bookmarked: true }),
    });

    await selectStatusFilter('Bookmarked');
    await pressButton(LOCKED_QUESTION.prompt);

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('finds nothing by the text of a locked answer', async () => {
    await renderApp({ path: 'questions' });

    await enterText('Search questions', 'Marlowe Finch');

    expect(
      screen.getByText('No questions match “Marlowe Finch” in PE Recruiting.'),
    ).toBeOnTheScreen();
  });

  it('gets the Paywall from a mock interview of locked questions', async () => {
    await renderApp({ path: `mock/${LOCKED_QUESTION.id}` });

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('is asked only the unlocked questions of a mock interview', async () => {
    await renderApp({ path: `mock/${LOCKED_QUESTION.id},${RESUME_QUESTION.id}` });

    await answerMockQuestions('Strong');

    expect(screen.getByText('1 of 1 strong')).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_QUESTION.prompt)).not.toBeOnTheScreen();
  });
});

describe('the question list', () => {
  it('shows a new rating on its row', async () => {
    await renderApp({ path: 'questions' });

    await pressButton(RESUME_QUESTION.prompt);
    await rateQuestion('Weak');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Walk me through your resume., Fit & story · Weak' }),
    ).toBeOnTheScreen();
  });

  it('keeps its filters during a visit to a question', async () => {
    await renderApp({ path: 'questions' });
    await pressTab('IB Fundamentals');
    await pressRadio('DCF');
    await selectStatusFilter('Unseen');

    await pressButton(/^Walk me through a DCF/);
    await pressButton('Back');

    expect(screen.getByText('24 questions · DCF · Unseen')).toBeOnTheScreen();
  });

  it('gives the next question of its filter after a rating removes the current one', async () => {
    await renderApp({
      path: 'questions',
      seed: createQuestionProgressSeed(
        { id: RESUME_QUESTION.id, rating: 'weak' },
        { id: LAST_FREE_QUESTION.id, rating: 'weak' },
      ),
    });
    await selectStatusFilter('Marked weak');

    await pressButton(RESUME_QUESTION.prompt);
    await rateQuestion('Strong');
    await pressButton('Next question');

    expect(screen.getByRole('heading', { name: LAST_FREE_QUESTION.prompt })).toBeOnTheScreen();
  });
});
