import { screen } from '@testing-library/react-native';

import { saveRecords } from '@/database/records';
import { dealTable } from '@/database/schema/dealTables';
import { buildDeal } from '@tests/support/buildDeal';
import {
  buildContact,
  buildEvent,
  buildOutreach,
  buildPipelineEntry,
  YESTERDAY,
} from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const BRIEF_PATH = 'pipeline/firm-kkr/brief';

it("gathers the firm's facts, what people said, debriefs, notes and deals on one screen", async () => {
  await renderApp({
    path: 'events/event',
    pipelineEntries: [buildPipelineEntry({ notes: 'Ask about staffing' })],
    contacts: [buildContact({ firmId: 'kkr' })],
    outreach: [buildOutreach({ summary: 'Expect add-on math' })],
    events: [
      buildEvent(),
      buildEvent({ id: 'past', startsAt: YESTERDAY, debrief: 'Slow on the recap' }),
    ],
    seed: (context) => saveRecords(context, dealTable, [buildDeal({ codeName: 'Project Heron' })]),
  });

  await pressButton('Firm brief');

  for (const text of [
    'New York',
    'Expect add-on math',
    'Slow on the recap',
    'Ask about staffing',
    'Project Heron',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('lists first the people at the next event', async () => {
  await renderApp({
    path: BRIEF_PATH,
    pipelineEntries: [buildPipelineEntry()],
    contacts: [
      buildContact({ id: 'ada', name: 'Ada Sample', firmId: 'kkr' }),
      buildContact({ firmId: 'kkr' }),
    ],
    events: [buildEvent({ contactIds: ['sam'] })],
  });

  expect(screen.getAllByRole('button', { name: /Sample/ })[0]).toHaveAccessibleName(
    /^Sam Sample.*Meeting next/,
  );
});

it('starts a five-question warm-up for a custom firm', async () => {
  await renderApp({
    path: 'pipeline/custom-entry',
    pipelineEntries: [buildPipelineEntry({ firmId: null })],
  });

  await pressButton('Firm brief');
  await pressButton(/^Warm up/);

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});
