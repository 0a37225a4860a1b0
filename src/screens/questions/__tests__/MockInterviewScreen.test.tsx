import { screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/support/interactions';
import {
  answerMockQuestions,
  LAST_FREE_QUESTION,
  LOCKED_QUESTION,
  rateQuestion,
  RESUME_QUESTION,
  createQuestionProgressSeed,
} from '@tests/support/questions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const ONE_QUESTION_PATH = `mock/${RESUME_QUESTION.id}`;
const TWO_QUESTION_PATH = `${ONE_QUESTION_PATH},${LAST_FREE_QUESTION.id}`;

describe('an interview in progress', () => {
  it('shows its title', async () => {
    await renderApp({ path: `${ONE_QUESTION_PATH}?title=Warm-up` });

    expect(screen.getByRole('heading', { name: 'Warm-up' })).toBeOnTheScreen();
  });

  it('counts time in the background as elapsed', async () => {
    const { resumeApp } = await renderApp({ path: ONE_QUESTION_PATH });

    await resumeApp(Date.now() + 75_000);

    expect(screen.getByRole('timer', { name: 'Elapsed time, 01:15' })).toBeOnTheScreen();
  });

  it('requires a new rating for a question that was rated before', async () => {
    await renderApp({
      path: TWO_QUESTION_PATH,
      seed: createQuestionProgressSeed({ id: RESUME_QUESTION.id, rating: 'weak' }),
    });

    await pressButton('Reveal answer');

    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  it('does not advance after a failed write of the rating', async () => {
    const { setFakes } = await renderApp({ path: TWO_QUESTION_PATH });
    await setFakes({ storage: 'writeFailure' });

    await rateQuestion('OK');

    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  it('advances once on a double tap', async () => {
    await renderApp({ path: TWO_QUESTION_PATH });

    await rateQuestion('OK');
    await doubleTapButton('Next question');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('continues when leaving is canceled', async () => {
    await renderApp({ path: TWO_QUESTION_PATH });

    await pressButton('Close');
    await pressButton('Keep going');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('keeps its ratings after leaving early', async () => {
    await renderApp({ path: 'questions?category=markets' });
    await pressButton('Start mock interview');
    await pressButton('Start interview');

    await rateQuestion('Weak');
    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByText('Markets · Weak')).toBeOnTheScreen();
  });

  it('hides a revealed locked answer when Premium ends', async () => {
    const { setFakes, resumeApp } = await renderApp({
      path: `mock/${LOCKED_QUESTION.id},${RESUME_QUESTION.id}`,
      fakes: { entitlement: 'active' },
    });
    await pressButton('Reveal answer');
    expect(screen.getByText(LOCKED_QUESTION.answer)).toBeOnTheScreen();

    await setFakes({ entitlement: 'none' });
    await resumeApp();
    await advanceTimers();

    expect(screen.queryByText(LOCKED_QUESTION.answer)).not.toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('shows the ratings of a category', async () => {
    await renderApp({ path: `${ONE_QUESTION_PATH},pe-fit-why-private-equity` });

    await answerMockQuestions('Weak', 'Strong');

    expect(screen.getByText('1 Strong · 1 Weak')).toBeOnTheScreen();
  });

  it('times an answer from its prompt to its reveal', async () => {
    const { resumeApp } = await renderApp({ path: ONE_QUESTION_PATH });

    await resumeApp(Date.now() + 75_000);
    await rateQuestion('OK');
    await resumeApp(Date.now() + 60_000);
    await pressButton('See summary');

    expect(screen.getByText('Answered in 01:15')).toBeOnTheScreen();
  });

  it('lists only the key points that were missed', async () => {
    await renderApp({ path: ONE_QUESTION_PATH });

    await pressButton('Reveal answer');
    await pressCheckbox('Names one deal and what you owned on it');
    await pressRadio('OK');
    await pressButton('See summary');

    expect(screen.getByText('Ends on why this firm is the next step')).toBeOnTheScreen();
    expect(screen.queryByText('Names one deal and what you owned on it')).not.toBeOnTheScreen();
  });

  it('retries only the weak answers', async () => {
    await renderApp({ path: TWO_QUESTION_PATH });

    await answerMockQuestions('Strong', 'Weak');
    await pressButton('Retry 1 weak answer');

    expect(screen.getByRole('heading', { name: LAST_FREE_QUESTION.prompt })).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('restarts the interview when every answer was weak', async () => {
    await renderApp({ path: ONE_QUESTION_PATH });

    await answerMockQuestions('Weak');
    await pressButton('Retry 1 weak answer');

    expect(screen.getByRole('button', { name: 'Reveal answer' })).toBeOnTheScreen();
  });

  it('starts one retry on a double tap', async () => {
    await renderApp({ path: ONE_QUESTION_PATH });

    await answerMockQuestions('Weak');
    await doubleTapButton('Retry 1 weak answer');

    expect(screen.queryByText('Leave this interview?')).not.toBeOnTheScreen();
  });

  it('offers no retry without a weak answer', async () => {
    await renderApp({ path: ONE_QUESTION_PATH });

    await answerMockQuestions('OK');

    expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  });

  it('closes to the previous screen without asking', async () => {
    await renderApp({ path: ONE_QUESTION_PATH });

    await answerMockQuestions('OK');
    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });
});

it('shows a fallback when no question id is known', async () => {
  await renderApp({ path: 'mock/removed' });

  expect(screen.getByText('This interview is no longer here.')).toBeOnTheScreen();
});
