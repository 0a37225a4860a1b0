import { screen } from '@testing-library/react-native';

import { YESTERDAY } from '@tests/support/builders';
import { enterText } from '@tests/support/interactions';
import { RESUME_QUESTION } from '@tests/support/questions';
import { advanceTimers } from '@tests/support/renderApp';
import { EMAIL, renderAppWithCloud } from '@tests/support/renderAppWithCloud';

it('shows the note that a sync merges into a field being edited', async () => {
  const { id } = RESUME_QUESTION;
  const { cloud, setFakes } = await renderAppWithCloud({
    path: `questions/${id}`,
    fakes: { network: 'offline' },
  });
  const note = { id, notes: 'From A', creationId: 'a', updatedAt: YESTERDAY, deleted: false };
  const data = { ...note, type: 'questionNote' };
  await cloud
    .openAccount(EMAIL)
    .commitBatch(1, [{ collection: 'progress', id: `questionNote_${id}`, data }]);
  await enterText('Private note', 'From B');
  await advanceTimers();

  await setFakes({ network: 'online' });
  await advanceTimers();

  expect(screen.getByLabelText('Private note')).toHaveProp('value', 'From A\n\nFrom B');
});
