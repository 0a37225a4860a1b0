import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { buildContact, buildPipelineEntry, TOMORROW } from '@tests/support/builders';
import { enterText, pressButton, pressTab } from '@tests/support/interactions';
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
