import { screen } from '@testing-library/react-native';

import { createCompletedLessonsSeed } from '@tests/support/createCompletedLessonsSeed';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const FIRST_LESSON_PATH = 'lessons/lesson-resume-walkthrough';
const LAST_FREE_LESSON_PATH = 'lessons/lesson-behavioral-stories';
const FIRST_LOCKED_TITLE = 'How a buyout makes money';

describe('the free module', () => {
  it('can be finished without Premium', async () => {
    await renderApp();

    await pressButton(/^Start here/);
    await pressButton('Mark complete');
    for (let lessonOrder = 2; lessonOrder <= 4; lessonOrder += 1) {
      await pressButton('Next lesson');
      await pressButton('Mark complete');
    }
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Your PE story, 4 of 4 done' })).toBeOnTheScreen();
  });

  it('undoes a completion', async () => {
    await renderApp({ path: FIRST_LESSON_PATH, seed: createCompletedLessonsSeed(2) });

    await pressButton('Done · Undo');
    await pressButton('Back');

    expect(screen.getByText('1 of 37 lessons done')).toBeOnTheScreen();
  });

  it("opens a lesson's question", async () => {
    await renderApp({ path: FIRST_LESSON_PATH });

    await pressButton(/^Why private equity\?/);

    expect(screen.getByRole('heading', { name: 'Why private equity?' })).toBeOnTheScreen();
  });
});

describe('module 2 without Premium', () => {
  function expectPaywall() {
    expect(screen.getByText('Hurdle Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: FIRST_LOCKED_TITLE })).not.toBeOnTheScreen();
  }

  it('shows the Paywall from the continue card', async () => {
    await renderApp({ seed: createCompletedLessonsSeed(4) });

    await pressButton(`Up next · Module 2, ${FIRST_LOCKED_TITLE}, Unlock with Premium`);

    expectPaywall();
  });

  it('shows the Paywall from a lesson row', async () => {
    await renderApp();

    await pressButton('LBO fundamentals, 0 of 6 done, Premium');
    await pressButton(`${FIRST_LOCKED_TITLE}, 4 min read · Premium`);

    expectPaywall();
  });

  it("shows the Paywall from the lesson list's button", async () => {
    await renderApp({ path: 'modules/lbo-fundamentals' });

    await pressButton('Unlock with Premium');

    expectPaywall();
  });

  it('shows the Paywall from Next lesson', async () => {
    await renderApp({ path: LAST_FREE_LESSON_PATH });

    await pressButton('Next lesson');

    expectPaywall();
  });

  it('shows the Paywall from a link', async () => {
    await renderApp({ path: 'lessons/lesson-how-a-buyout-makes-money' });

    expectPaywall();
  });

  it('returns to the last free lesson when the Paywall closes', async () => {
    await renderApp({ path: LAST_FREE_LESSON_PATH });
    await pressButton('Next lesson');

    await pressButton('Close');

    expect(screen.getByText('Lesson 4 of 4 · 4 min read')).toBeOnTheScreen();
  });

  it('continues to the lesson after a purchase', async () => {
    await renderApp({ path: LAST_FREE_LESSON_PATH });
    await pressButton('Next lesson');

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('heading', { name: FIRST_LOCKED_TITLE })).toBeOnTheScreen();
  });
});
