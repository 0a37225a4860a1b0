import { screen } from '@testing-library/react-native';

import { bundledContent } from '@/services/content/bundledContent';
import { buildQuestion } from '@tests/support/buildQuestion';
import { enterText, pressButton, pressTab } from '@tests/support/interactions';
import {
  LOCKED_QUESTION,
  rateQuestion,
  RESUME_QUESTION,
  createQuestionProgressSeed,
  selectStatusFilter,
} from '@tests/support/questions';
import { renderApp } from '@tests/support/renderApp';

describe('the filters', () => {
  it('start on the track of the linked category', async () => {
    await renderApp({ path: 'questions?category=dcf' });

    expect(screen.getByRole('tab', { name: 'IB Fundamentals' })).toBeSelected();
  });

  it('clear the category when the track changes', async () => {
    await renderApp({ path: 'questions?category=dcf' });

    await pressTab('PE Recruiting');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('leave out progress on an id that is not in the content', async () => {
    await renderApp({
      path: 'questions',
      seed: createQuestionProgressSeed(
        { id: 'removed', rating: 'weak' },
        { id: RESUME_QUESTION.id, rating: 'weak' },
      ),
    });

    await selectStatusFilter('Marked weak');

    expect(screen.getByText('1 question · Marked weak')).toBeOnTheScreen();
  });

  it.each([
    ['Bookmarked', /^No bookmarks in PE Recruiting/],
    ['Marked weak', /^Nothing marked weak in PE Recruiting/],
  ])('show the empty state of %s', async (label, expectedMessage) => {
    await renderApp({ path: 'questions' });

    await selectStatusFilter(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('show the empty state of Unseen', async () => {
    const questions = bundledContent.questions().filter(({ category }) => category === 'dcf');
    await renderApp({
      path: 'questions?category=dcf',
      seed: createQuestionProgressSeed(
        ...questions.map(({ id }) => ({ id, rating: 'ok' as const })),
      ),
    });

    await selectStatusFilter('Unseen');

    expect(screen.getByText("You've seen every question in DCF.")).toBeOnTheScreen();
  });
});

describe('the search', () => {
  it('matches the text of a free answer', async () => {
    await renderApp({ path: 'questions' });

    await enterText('Search questions', 'tarnwick fire');

    expect(screen.getByText('Walk me through a deal you worked on.')).toBeOnTheScreen();
  });

  it('matches the text of every answer with Premium', async () => {
    await renderApp({ path: 'questions', fakes: { entitlement: 'active' } });

    await enterText('Search questions', 'Marlowe Finch');

    expect(screen.getByText(LOCKED_QUESTION.prompt)).toBeOnTheScreen();
  });

  it('is cleared from its empty state', async () => {
    await renderApp({ path: 'questions' });

    await enterText('Search questions', 'zeppelin');
    await pressButton('Show all questions');

    expect(screen.getByText(RESUME_QUESTION.prompt)).toBeOnTheScreen();
  });

  it('does not rebuild its index when a rating changes', async () => {
    const readAnswer = jest.fn(() => 'Answer');
    const unopenedQuestion = Object.defineProperty(buildQuestion(), 'modelAnswer', {
      get: readAnswer,
    });
    const questions = [unopenedQuestion, buildQuestion({ id: 'rated', prompt: 'Leverage' })];
    await renderApp({
      path: 'questions',
      serviceOverrides: { bundledContent: { ...bundledContent, questions: () => questions } },
    });

    await enterText('Search questions', 'leverage');
    await pressButton(/^Leverage/);
    await rateQuestion('Weak');
    await pressButton('Back');

    expect(readAnswer).toHaveBeenCalledTimes(1);
  });
});
