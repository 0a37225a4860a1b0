import { screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  enterText,
  pressButton,
  pressCheckbox,
} from '@tests/support/interactions';
import { rateQuestion, RESUME_QUESTION } from '@tests/support/questions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

const RESUME_PATH = `questions/${RESUME_QUESTION.id}`;

describe('the answer', () => {
  it('is hidden at first', async () => {
    await renderApp({ path: RESUME_PATH });

    expect(screen.queryByText(RESUME_QUESTION.answer)).not.toBeOnTheScreen();
  });

  it('is revealed with its common mistakes', async () => {
    await renderApp({ path: RESUME_PATH });

    await pressButton('Reveal answer');

    expect(screen.getByText(RESUME_QUESTION.answer)).toBeOnTheScreen();
    expect(screen.getByText(/^Reading out every line in order/)).toBeOnTheScreen();
  });

  it('has a separate reveal for the follow-up', async () => {
    await renderApp({ path: RESUME_PATH });
    await pressButton('Reveal answer');
    expect(screen.queryByText(/^I waited tables/)).not.toBeOnTheScreen();

    await pressButton('Reveal follow-up answer');

    expect(screen.getByText(/^I waited tables/)).toBeOnTheScreen();
  });

  it('counts the checked key points', async () => {
    await renderApp({ path: RESUME_PATH });

    await pressButton('Reveal answer');
    await pressCheckbox('Names one deal and what you owned on it');

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  it.each([RESUME_QUESTION.id, 'pe-deal-walk-through-deal'])(
    'of %s is labeled as an example',
    async (id) => {
      await renderApp({ path: `questions/${id}` });

      await pressButton('Reveal answer');

      expect(screen.getByText('An example to adapt')).toBeOnTheScreen();
    },
  );

  it('of a technical question is not labeled as an example', async () => {
    await renderApp({ path: 'questions/ib-dcf-walk-through' });

    await pressButton('Reveal answer');

    expect(screen.queryByText('An example to adapt')).not.toBeOnTheScreen();
  });

  it('is hidden again on the next question', async () => {
    await renderApp({ path: 'questions' });

    await pressButton(RESUME_QUESTION.prompt);
    await pressButton('Reveal answer');
    await pressButton('Next question');

    expect(screen.getByRole('button', { name: 'Reveal answer' })).toBeOnTheScreen();
  });
});

describe('the rating', () => {
  it('survives a restart', async () => {
    const { restartApp } = await renderApp({ path: RESUME_PATH });

    await rateQuestion('OK');
    await restartApp();
    await pressButton('Reveal answer');

    expect(screen.getByRole('radio', { name: 'OK' })).toBeChecked();
  });

  it('reports a failed write', async () => {
    const { setFakes } = await renderApp({ path: RESUME_PATH });
    await setFakes({ storage: 'writeFailure' });

    await rateQuestion('OK');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  });
});

describe('the bookmark', () => {
  it('is added once by a double tap', async () => {
    await renderApp({ path: RESUME_PATH });

    await doubleTapButton('Add bookmark');

    expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderApp({ path: RESUME_PATH });

    await pressButton('Add bookmark');
    await pressButton('Remove bookmark');

    expect(screen.getByRole('button', { name: 'Add bookmark' })).toBeOnTheScreen();
  });
});

describe('the note', () => {
  async function enterNoteAndSkip() {
    await renderApp({ path: 'questions' });
    await pressButton(RESUME_QUESTION.prompt);
    await enterText('Private note', 'Lead with the carve-out');
    await pressButton('Skip');
  }

  it('is saved when the next question opens', async () => {
    await enterNoteAndSkip();

    await pressButton('Back');
    await pressButton(RESUME_QUESTION.prompt);

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Lead with the carve-out');
  });

  it('does not carry over to the next question', async () => {
    await enterNoteAndSkip();

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('');
  });

  it('keeps its text after a failed write', async () => {
    const { setFakes } = await renderApp({ path: RESUME_PATH });
    await setFakes({ storage: 'writeFailure' });

    await enterText('Private note', 'Lead with the carve-out');
    await advanceTimers();

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Lead with the carve-out');
  });
});

it('shows a fallback for an unknown question id', async () => {
  await renderApp({ path: 'questions/removed' });

  expect(screen.getByText('This question is no longer here.')).toBeOnTheScreen();
});
