import { screen } from '@testing-library/react-native';

import { getCardProgressById } from '@/database/repositories/flashcardRepository';
import { encodeContent, getChunkPath, RELEASE_PATH } from '@/domain/content/publishedContent';
import { buildCardProgress, FIRST_CARD_ID, parseTime } from '@tests/support/builders';
import { type MemoryCloud } from '@tests/support/createMemoryCloud';
import { pressButton } from '@tests/support/interactions';
import { advanceTimers } from '@tests/support/renderApp';
import { renderAppWithCloud } from '@tests/support/renderAppWithCloud';

import { readBuiltContent } from '../../../../scripts/content/readBuiltContent';

const NEXT_DAY = parseTime('2027-01-10T10:01');

/** Publishes version 77, which lacks the first card. */
function publishContent({ contentDocuments }: MemoryCloud) {
  const content = readBuiltContent();
  const chunks = encodeContent({
    ...content,
    manifest: { ...content.manifest, version: 77 },
    cards: content.cards.filter(({ id }) => id !== FIRST_CARD_ID),
  });
  chunks.forEach((text, index) => contentDocuments.set(getChunkPath(77, index), { text }));
  contentDocuments.set(RELEASE_PATH, { version: 77, chunkCount: chunks.length });
}

it('applies a newer version on request', async () => {
  const { cloud } = await renderAppWithCloud({ path: 'about' });
  publishContent(cloud);

  await pressButton(/^Check for new content/);

  expect(screen.getByText('77')).toBeOnTheScreen();
});

it('keeps a downloaded version after a restart', async () => {
  const { cloud, restartApp } = await renderAppWithCloud({ path: 'about' });
  publishContent(cloud);
  await pressButton(/^Check for new content/);

  await restartApp();

  expect(screen.getByText('77')).toBeOnTheScreen();
});

it('does not check again by itself within a day', async () => {
  const { cloud, resumeApp } = await renderAppWithCloud({ path: 'about' });
  publishContent(cloud);

  await resumeApp(parseTime('2027-01-10T09:59'));
  await advanceTimers();

  expect(screen.queryByText('77')).not.toBeOnTheScreen();
});

it('keeps the progress of a card that the daily check removes, and stops counting it', async () => {
  const { cloud, database, resumeApp } = await renderAppWithCloud({
    path: 'flashcards',
    cardProgress: [buildCardProgress()],
  });
  expect(screen.getAllByText(/1 due/)).not.toEqual([]);
  publishContent(cloud);

  await resumeApp(NEXT_DAY);
  await advanceTimers();

  expect(screen.queryAllByText(/1 due/)).toEqual([]);
  expect((await database.read(getCardProgressById)).has(FIRST_CARD_ID)).toBe(true);
});

it('explains a download that is incomplete', async () => {
  const { cloud } = await renderAppWithCloud({ path: 'about' });
  cloud.contentDocuments.set(RELEASE_PATH, { version: 77, chunkCount: 1 });

  await pressButton(/^Check for new content/);

  expect(
    screen.getByText("The new content doesn't work with this version of Hurdle."),
  ).toBeOnTheScreen();
});
