import { screen } from '@testing-library/react-native';

import { bundledContent } from '@/services/content/bundledContent';
import { buildContact } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const SEARCH_LABEL = 'Search everything';

/** Content in which the word "zebra" appears only in the locked text of each kind. */
function buildContentWithLockedWord() {
  const lessons = bundledContent
    .lessons()
    .map((item) => (item.free ? item : { ...item, body: 'zebra' }));
  const cards = bundledContent
    .cards()
    .map((item) => (item.free ? item : { ...item, back: 'zebra' }));
  const questions = bundledContent
    .questions()
    .map((item) => (item.free ? item : { ...item, modelAnswer: 'zebra' }));
  return {
    ...bundledContent,
    lessons: () => lessons,
    cards: () => cards,
    questions: () => questions,
  };
}

function listGroupTitles() {
  return screen
    .getAllByRole('heading', { name: / · \d+$/ })
    .map((heading) => heading.props.children.split(' ')[0]);
}

it('groups the matches by kind, from Learn', async () => {
  await renderApp({
    contacts: [buildContact({ role: 'Credit associate' })],
    fakes: { entitlement: 'active' },
  });

  await pressButton('Search');
  await enterText(SEARCH_LABEL, 'credit');

  expect(listGroupTitles()).toEqual(['Firms', 'Contacts', 'Lessons', 'Questions', 'Flashcards']);
});

it('opens a matching card', async () => {
  await renderApp({ path: 'search' });

  await enterText(SEARCH_LABEL, 'What IRR is a 2.0x return over five years');
  await pressButton(/^What IRR is a 2.0x return over five years/);
  await pressButton('Show answer');

  expect(screen.getByText('About 15%')).toBeOnTheScreen();
});

it('does not match locked text for a free candidate', async () => {
  await renderApp({
    path: 'search',
    serviceOverrides: { bundledContent: buildContentWithLockedWord() },
  });

  await enterText(SEARCH_LABEL, 'zebra');

  expect(screen.getByText('Nothing matches “zebra”.')).toBeOnTheScreen();
});

it('matches the same text with Premium', async () => {
  await renderApp({
    path: 'search',
    fakes: { entitlement: 'active' },
    serviceOverrides: { bundledContent: buildContentWithLockedWord() },
  });

  await enterText(SEARCH_LABEL, 'zebra');

  expect(listGroupTitles()).toEqual(['Lessons', 'Questions', 'Flashcards']);
});

it('opens the Paywall for a locked card', async () => {
  const lockedCard = bundledContent.cards().find((card) => !card.free);

  await renderApp({ path: `cards/${lockedCard?.id}` });

  expect(screen.getByText('Hurdle Premium')).toBeOnTheScreen();
});
