import { screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton, pressCheckbox } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('the setup', () => {
  it('starts an interview of 10 unlocked questions', async () => {
    await renderApp({ path: 'mock' });

    await pressButton('Start interview');

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('says when fewer than 10 questions are unlocked', async () => {
    await renderApp({ path: 'mock?category=markets' });

    expect(screen.getByText('Only 5 questions available')).toBeOnTheScreen();
  });

  it('uses every unlocked question of both tracks when there are fewer than 10', async () => {
    await renderApp({ path: 'mock?category=markets' });

    await pressCheckbox('Brain teasers');
    await pressButton('Start interview');

    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  it('cannot start without a category', async () => {
    await renderApp({ path: 'mock' });

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Start interview' })).toBeDisabled();
  });

  it('starts one interview on a double tap', async () => {
    await renderApp({ path: 'questions' });
    await pressButton('Start mock interview');

    await doubleTapButton('Start interview');
    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: 'Questions' })).toBeOnTheScreen();
  });
});
