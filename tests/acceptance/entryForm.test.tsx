import { screen } from '@testing-library/react-native';

import { buildPipelineEntry, YESTERDAY } from '@tests/support/builders';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('the entry form', () => {
  it('links a directory firm chosen from the suggestions', async () => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Firm', 'hellm');
    await pressButton(/^Hellman & Friedman/);
    await pressButton('Save');

    expect(screen.getByText('Megafund · $50B+')).toBeOnTheScreen();
  });

  it('links a directory firm whose alias is typed in full', async () => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Firm', 'the carlyle group');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Carlyle' })).toBeOnTheScreen();
  });

  it('opens the existing entry for a duplicate and keeps both notes', async () => {
    await renderApp({
      path: 'pipeline/new',
      pipelineEntries: [buildPipelineEntry({ stage: 'superday', notes: 'First note' })],
    });

    await enterText('Firm', 'KKR');
    await enterText('Notes', 'Second note');
    await pressButton('Save');

    expect(screen.getByText('Superday')).toBeOnTheScreen();
    expect(screen.getByText('First note\n\nSecond note')).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Choose a firm or type its name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('rejects the name "%s"', async (name, message) => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Firm', name);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('rejects a follow-up in the past', async () => {
    const { datePicker } = await renderApp({
      path: 'pipeline/firm-kkr/edit',
      pipelineEntries: [buildPipelineEntry()],
    });
    datePicker.pickDate.mockResolvedValue(new Date(YESTERDAY));

    await pressButton(/^Follow-up,/);
    await pressButton('Save');

    expect(screen.getByText('Choose a future time.')).toBeOnTheScreen();
  });

  it('saves an edit to an entry whose follow-up is overdue', async () => {
    await renderApp({
      path: 'pipeline/firm-kkr',
      pipelineEntries: [buildPipelineEntry({ followUpAt: YESTERDAY })],
    });

    await pressButton('Edit');
    await enterText('Notes', 'Bring the deal sheet');
    await pressButton('Save');

    expect(screen.getByText('Bring the deal sheet')).toBeOnTheScreen();
  });

  it('refuses a paste over the note limit with a message', async () => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Notes', 'x'.repeat(5001));

    expect(screen.getByText(/5,001 characters.*The limit is 5,000/)).toBeOnTheScreen();
  });

  it('shows a counter near the note limit', async () => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Notes', 'x'.repeat(4600));

    expect(screen.getByText('4,600 of 5,000')).toBeOnTheScreen();
  });

  it('asks before it discards unsaved changes', async () => {
    await renderApp({ path: 'pipeline/new' });

    await enterText('Firm', 'Example Ridge');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Firm')).toHaveDisplayValue('Example Ridge');
  });

  it('sets a follow-up from a shortcut', async () => {
    await renderApp({ path: 'pipeline/new' });

    await pressRadio('In 3 days');

    expect(screen.getByText('Jan 12, 9:00 AM')).toBeOnTheScreen();
  });
});
