import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { buildContact, buildPipelineEntry, TOMORROW, YESTERDAY } from '@tests/support/builders';
import { enterText, pressButton, pressRadio, pressTab } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

function getStageProgress() {
  return screen.getByRole('progressbar', { name: 'Stage progress' });
}

describe('an empty pipeline', () => {
  it('shows the empty message', async () => {
    await renderApp();

    await pressTab('Pipeline');

    expect(screen.getByText('No firms yet — add one from the directory.')).toBeOnTheScreen();
  });

  it('adds a custom firm from the plus button', async () => {
    await renderApp({ path: 'pipeline' });

    await pressButton('Add firm');
    await enterText('Firm', '  Example Ridge Partners ');
    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Example Ridge Partners, Target, 0/7' }),
    ).toBeOnTheScreen();
  });
});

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

describe('the Kanban board', () => {
  it('moves an entry to Superday with its progress at 5/7', async () => {
    await renderApp({ path: 'pipeline', pipelineEntries: [buildPipelineEntry()] });

    await pressTab('Kanban');
    await pressButton('Move KKR');
    await pressButton('Superday');
    // Jest has no layout, so the board's own scroll to the column has no effect here.
    await userEvent.setup({ advanceTimers }).scrollTo(screen.getByTestId('kanban-board'), {
      x: 1440,
      contentSize: { width: 2920, height: 600 },
      layoutMeasurement: { width: 390, height: 600 },
    });

    const column = within(await screen.findByLabelText('Superday column'));
    expect(column.getByRole('button', { name: 'KKR, Superday, 5/7' })).toBeOnTheScreen();
    expect(getStageProgress()).toHaveAccessibilityValue({ now: 71 });
  });

  it('is still the view after a restart', async () => {
    const { restartApp } = await renderApp({
      path: 'pipeline',
      pipelineEntries: [buildPipelineEntry()],
    });

    await pressTab('Kanban');
    await restartApp();

    expect(screen.getByRole('tab', { name: 'Kanban' })).toBeSelected();
  });
});

describe('the list', () => {
  it('shows the next follow-up on the card', async () => {
    await renderApp({
      path: 'pipeline',
      pipelineEntries: [buildPipelineEntry({ followUpAt: TOMORROW })],
    });

    expect(screen.getByText('Tomorrow, 9:00 AM')).toBeOnTheScreen();
  });

  it('fills the bar of a rejected entry', async () => {
    await renderApp({
      path: 'pipeline',
      pipelineEntries: [buildPipelineEntry({ stage: 'rejected' })],
    });

    expect(getStageProgress()).toHaveAccessibilityValue({ now: 100 });
  });

  it('reorders an entry with the "move down" accessibility action', async () => {
    await renderApp({
      path: 'pipeline',
      pipelineEntries: [
        buildPipelineEntry({ position: 0 }),
        buildPipelineEntry({ firmId: 'tpg', position: 100 }),
      ],
    });

    fireEvent(screen.getByRole('button', { name: /^KKR,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTimers();

    expect(screen.getAllByText(/^(KKR|TPG)$/).map((title) => title.props.children)).toEqual([
      'TPG',
      'KKR',
    ]);
  });
});

describe('deleting an entry', () => {
  async function deleteOpenEntry() {
    await pressButton('Edit');
    await pressButton('Delete entry');
    await pressButton('Delete');
  }

  it('returns to the pipeline without it', async () => {
    await renderApp({ path: 'pipeline', pipelineEntries: [buildPipelineEntry()] });

    await pressButton(/^KKR,/);
    await deleteOpenEntry();

    expect(screen.getByText('No firms yet — add one from the directory.')).toBeOnTheScreen();
  });

  it('keeps its contacts, with the name of the firm', async () => {
    await renderApp({
      path: 'pipeline',
      pipelineEntries: [buildPipelineEntry({ firmId: null })],
      contacts: [buildContact({ pipelineEntryId: 'custom-entry', company: 'Example Ridge' })],
    });

    await pressButton(/^Example Ridge,/);
    await deleteOpenEntry();
    await pressButton('Contacts');

    expect(screen.getByRole('button', { name: 'Sam Sample, Example Ridge' })).toBeOnTheScreen();
  });
});
