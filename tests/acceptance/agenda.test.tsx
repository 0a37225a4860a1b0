import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildEvent,
  buildOutreach,
  buildPipelineEntry,
  parseTime,
  TOMORROW,
  YESTERDAY,
} from '@tests/support/builders';
import { enterText, pressButton, pressCheckbox, pressRadio } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';

describe('follow-ups', () => {
  const records = {
    pipelineEntries: [
      buildPipelineEntry({ followUpAt: YESTERDAY }),
      buildPipelineEntry({ firmId: 'tpg', followUpAt: TOMORROW }),
      buildPipelineEntry({ firmId: 'carlyle', stage: 'withdrawn', followUpAt: YESTERDAY }),
    ],
    contacts: [buildContact()],
    outreach: [buildOutreach({ followUpAt: parseTime('2027-01-09T23:30') })],
  };

  it('counts those due on Learn, which opens them grouped by urgency', async () => {
    await renderApp(records);

    await pressButton('Follow-ups, 2');

    expect(screen.getAllByRole('heading', { name: /^(Overdue|Today|Upcoming) · 1$/ })).toHaveLength(
      3,
    );
  });

  it('removes one that is marked done', async () => {
    await renderApp({ path: 'agenda', ...records });

    await pressButton('Done with Sam Sample');

    expect(screen.queryByText('Sam Sample')).not.toBeOnTheScreen();
  });

  it('moves one that is snoozed', async () => {
    await renderApp({ path: 'agenda', ...records });

    await pressButton('Snooze KKR');
    await pressButton(/^Next week/);

    expect(screen.getByRole('button', { name: 'KKR, Jan 16, 9:00 AM' })).toBeOnTheScreen();
  });
});

describe('events', () => {
  const pipelineEntries = [buildPipelineEntry(), buildPipelineEntry({ firmId: 'tpg' })];

  it('adds one from its kind and time alone, and shows it on the pipeline card', async () => {
    await renderApp({ path: 'pipeline', pipelineEntries });

    await pressButton(/^KKR,/);
    await pressButton('Add interview');
    await pressRadio('Coffee chat');
    await pressRadio('Tomorrow');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Coffee chat · Tomorrow, 9:00 AM')).toBeOnTheScreen();
  });

  it("flags an overlap with another firm's event before it is saved", async () => {
    await renderApp({
      path: 'pipeline/firm-tpg/events/new',
      pipelineEntries,
      events: [buildEvent()],
    });

    await pressRadio('Tomorrow');

    expect(screen.getByText('KKR at 9:00 AM')).toBeOnTheScreen();
  });

  it('flags both overlapping events on the agenda', async () => {
    await renderApp({
      path: 'agenda',
      pipelineEntries,
      events: [buildEvent(), buildEvent({ id: 'other', pipelineEntryId: 'firm-tpg' })],
    });

    expect(screen.getAllByText('Overlaps')).toHaveLength(2);
  });

  it("shows tomorrow's event on Learn", async () => {
    await renderApp({ pipelineEntries, events: [buildEvent()] });

    expect(
      screen.getByRole('button', { name: 'KKR, Tomorrow, 9:00 AM · Interview' }),
    ).toBeOnTheScreen();
  });

  it('counts down to an offer deadline', async () => {
    const deadline = buildEvent({ kind: 'offerDeadline', startsAt: parseTime('2027-01-09T12:00') });
    await renderApp({ path: 'events/event', pipelineEntries, events: [deadline] });

    await advanceTimers(60_000);

    expect(screen.getByText('1 hr 59 min left')).toBeOnTheScreen();
  });

  it('keeps a debrief that was typed just before the app closed', async () => {
    const { restartApp } = await renderApp({
      path: 'events/event',
      pipelineEntries,
      events: [buildEvent()],
    });

    await enterText('Debrief', 'Slow on the add-on math');
    await restartApp();

    expect(screen.getByLabelText('Debrief')).toHaveDisplayValue('Slow on the add-on math');
  });

  it('lists the contacts met', async () => {
    await renderApp({
      path: 'events/event',
      pipelineEntries,
      events: [buildEvent()],
      contacts: [buildContact({ firmId: 'kkr' })],
    });

    await pressButton('Edit');
    await pressCheckbox('Sam Sample');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Sam Sample' })).toBeOnTheScreen();
  });
});
