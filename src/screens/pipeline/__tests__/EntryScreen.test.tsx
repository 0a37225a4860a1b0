import { screen } from '@testing-library/react-native';

import { buildContact, buildEvent, buildPipelineEntry } from '@tests/support/builders';
import { enterText, pressButton, pressTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const path = 'pipeline/firm-kkr';

it('says that an event of a rejected entry sends no reminder', async () => {
  await renderApp({ path, pipelineEntries: [buildPipelineEntry({ stage: 'rejected' })] });

  await pressButton('Add interview');

  expect(screen.getByText('This firm is marked Rejected')).toBeOnTheScreen();
});

it('preselects the deadline for an entry at Offer', async () => {
  await renderApp({ path, pipelineEntries: [buildPipelineEntry({ stage: 'offer' })] });

  await pressButton('Add deadline');

  expect(screen.getByRole('radio', { name: 'Offer deadline' })).toBeChecked();
});

it('stops the countdown once the offer is accepted', async () => {
  await renderApp({
    path,
    pipelineEntries: [buildPipelineEntry({ stage: 'offer' })],
    events: [buildEvent({ kind: 'offerDeadline' })],
  });
  expect(screen.getByText('23 hr left')).toBeOnTheScreen();

  await pressButton('Move to stage');
  await pressButton('Accepted');

  expect(screen.queryByText('23 hr left')).not.toBeOnTheScreen();
});

it('selects a contact that is created from the event form', async () => {
  await renderApp({ path: `${path}/events/new`, pipelineEntries: [buildPipelineEntry()] });

  await pressButton('New contact');
  await enterText('Name', 'Pat Placeholder');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Pat Placeholder' })).toBeChecked();
});

it('links back from a contact who was viewed before the custom firm was added', async () => {
  await renderApp({ path: 'contacts/sam', contacts: [buildContact({ company: 'Example Ridge' })] });
  await pressButton('Back');
  await pressTab('Pipeline');

  await pressButton('Add firm');
  await enterText('Firm', 'Example Ridge');
  await pressButton('Save');
  await pressButton(/^Sam Sample/);

  expect(screen.getByRole('button', { name: 'Example Ridge, Target · 0/7' })).toBeOnTheScreen();
});

it('closes every screen of an entry that is deleted', async () => {
  await renderApp({
    path,
    pipelineEntries: [buildPipelineEntry()],
    contacts: [buildContact({ firmId: 'kkr', company: 'KKR' })],
  });
  await pressButton(/^Sam Sample/);
  await pressButton(/^KKR,/);

  await pressButton('Edit');
  await pressButton('Delete entry');
  await pressButton('Delete');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});
