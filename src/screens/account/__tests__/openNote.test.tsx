import { screen } from '@testing-library/react-native';

import { type RemoteDocument } from '@/domain/sync/syncRecord';
import { buildEvent, buildPipelineEntry, TOMORROW, YESTERDAY } from '@tests/support/builders';
import { type MemoryCloud } from '@tests/support/createMemoryCloud';
import { enterText } from '@tests/support/interactions';
import { RESUME_QUESTION } from '@tests/support/questions';
import { advanceTimers } from '@tests/support/renderApp';
import { EMAIL, renderAppWithCloud } from '@tests/support/renderAppWithCloud';

const { id } = RESUME_QUESTION;
const REQUEST_DELAY_MS = 5000;

const NOTE_DOCUMENT: RemoteDocument = {
  collection: 'progress',
  id: `questionNote_${id}`,
  data: {
    id,
    type: 'questionNote',
    notes: 'From A',
    creationId: 'a',
    updatedAt: YESTERDAY,
    deleted: false,
  },
};

const EVENT_DOCUMENT: RemoteDocument = {
  collection: 'pipeline',
  id: 'event_event',
  data: {
    ...buildEvent({ debrief: 'From A' }),
    type: 'event',
    updatedAt: TOMORROW,
    deleted: false,
  },
};

/** Keeps a sync running for `REQUEST_DELAY_MS` after its pull. */
function delayPushes(cloud: MemoryCloud) {
  const account = cloud.openAccount(EMAIL);
  jest.spyOn(cloud, 'openAccount').mockReturnValue({
    ...account,
    async commitBatch(revision, documents) {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_DELAY_MS));
      await account.commitBatch(revision, documents);
    },
  });
}

it('shows the note that a sync merges into a field being edited', async () => {
  const { cloud, setFakes } = await renderAppWithCloud({
    path: `questions/${id}`,
    fakes: { network: 'offline' },
  });
  await cloud.openAccount(EMAIL).commitBatch(1, [NOTE_DOCUMENT]);
  await enterText('Private note', 'From B');
  await advanceTimers();

  await setFakes({ network: 'online' });
  await advanceTimers();

  expect(screen.getByLabelText('Private note')).toHaveProp('value', 'From A\n\nFrom B');
});

it.each([
  { field: 'Private note', path: `questions/${id}`, remoteDocument: NOTE_DOCUMENT },
  { field: 'Debrief', path: 'events/event', remoteDocument: EVENT_DOCUMENT },
])(
  'keeps the pulled text of $field when it autosaves before the sync ends',
  async ({ field, path, remoteDocument }) => {
    const { cloud, setFakes } = await renderAppWithCloud({
      path,
      fakes: { network: 'offline' },
      pipelineEntries: [buildPipelineEntry()],
      events: [buildEvent()],
    });
    await cloud.openAccount(EMAIL).commitBatch(1, [remoteDocument]);
    delayPushes(cloud);
    await setFakes({ network: 'online' });
    await advanceTimers();

    await enterText(field, 'From B');
    await advanceTimers(REQUEST_DELAY_MS);

    expect(screen.getByLabelText(field)).toHaveProp('value', 'From A\n\nFrom B');
  },
);
