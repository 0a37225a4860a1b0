import { fireEvent, screen } from '@testing-library/react-native';

import { createCompletedLessonsSeed } from '@tests/support/createCompletedLessonsSeed';
import { doubleTapButton, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const FIRST_LESSON_PATH = 'lessons/lesson-resume-walkthrough';

describe('Learn', () => {
  it('offers flashcards instead of three zeros on first use', async () => {
    await renderApp();

    await pressButton(/^Start a streak/);

    expect(screen.getByRole('heading', { name: 'Decks' })).toBeOnTheScreen();
  });

  it('offers the next lesson of a module in progress', async () => {
    await renderApp({ fakes: { entitlement: 'active' }, seed: createCompletedLessonsSeed(7) });

    expect(
      screen.getByRole('button', { name: /^Continue · Module 2, Sources and uses, Lesson 4 of 6/ }),
    ).toBeOnTheScreen();
  });

  it('leads to Practice when every lesson is complete', async () => {
    await renderApp({ seed: createCompletedLessonsSeed(37) });

    await pressButton(/^Curriculum complete/);

    expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
  });

  it('keeps progress on locked lessons after Premium ends', async () => {
    await renderApp({ fakes: { entitlement: 'expired' }, seed: createCompletedLessonsSeed(7) });

    expect(
      screen.getByRole('button', { name: 'LBO fundamentals, 3 of 6 done, Premium' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['modules/removed', 'This module is no longer here.'],
    ['lessons/removed', 'This lesson is no longer here.'],
  ])('explains the unknown link %s', async (path, message) => {
    await renderApp({ path });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the reader', () => {
  it('shows the scroll position as reading progress', async () => {
    await renderApp({ path: FIRST_LESSON_PATH });

    fireEvent.scroll(screen.getByRole('heading', { name: 'Recap' }), {
      nativeEvent: {
        contentOffset: { y: 600 },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 600 },
      },
    });

    expect(screen.getByRole('progressbar', { name: 'Reading progress' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('completes a lesson once on a double tap', async () => {
    await renderApp({ path: FIRST_LESSON_PATH });

    await doubleTapButton('Mark complete');

    expect(screen.getByRole('button', { name: 'Done · Undo' })).toBeOnTheScreen();
  });

  it('advances one lesson on a double tap', async () => {
    await renderApp({ path: FIRST_LESSON_PATH });

    await doubleTapButton('Next lesson');

    expect(screen.getByText('Lesson 2 of 4 · 4 min read')).toBeOnTheScreen();
  });

  it('leaves a lesson incomplete and says so when the write fails', async () => {
    const { setFakes } = await renderApp({ path: FIRST_LESSON_PATH });
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Mark complete');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  it('returns to Learn from the last lesson', async () => {
    await renderApp({ path: 'lessons/lesson-handling-offers', fakes: { entitlement: 'active' } });

    await pressButton('Back to Learn');

    expect(screen.getByRole('heading', { name: 'Curriculum' })).toBeOnTheScreen();
  });
});
