import { screen } from '@testing-library/react-native';

import { listOutreach } from '@/database/repositories/outreachRepository';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import {
  buildContact,
  buildOutreach,
  buildPipelineEntry,
  YESTERDAY,
} from '@tests/support/builders';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const SAM_AT_KKR = buildContact({ company: 'KKR', firmId: 'kkr', pipelineEntryId: 'firm-kkr' });
const PAT_AT_TPG = buildContact({ id: 'pat', name: 'Pat O’Connor', company: 'TPG', firmId: 'tpg' });

it('deletes a contact with its 3 outreach logs and leaves the firm entry unchanged', async () => {
  const entry = buildPipelineEntry({ stage: 'firstRound' });
  const { database } = await renderApp({
    path: 'contacts',
    pipelineEntries: [entry],
    contacts: [SAM_AT_KKR],
    outreach: ['a', 'b', 'c'].map((id) => buildOutreach({ id })),
  });

  await pressButton(/^Sam Sample/);
  await pressButton('Edit');
  await pressButton('Delete contact');
  expect(screen.getByText(/This contact and 3 outreach logs will be deleted/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(screen.getByText(/^No contacts yet/)).toBeOnTheScreen();
  expect(await database.read(listOutreach)).toEqual([]);
  expect(await database.read(listPipelineEntries)).toEqual([entry]);
});

it('searches contacts without regard to apostrophes', async () => {
  await renderApp({ path: 'contacts', contacts: [SAM_AT_KKR, PAT_AT_TPG] });

  await enterText('Search contacts', 'oconnor');

  expect(screen.getByRole('button', { name: /^(Sam|Pat)/ })).toHaveAccessibleName(
    'Pat O’Connor, TPG',
  );
});

it('filters contacts by firm', async () => {
  await renderApp({ path: 'contacts', contacts: [SAM_AT_KKR, PAT_AT_TPG] });

  await pressRadio('KKR');

  expect(screen.getByRole('button', { name: /^(Sam|Pat)/ })).toHaveAccessibleName(
    'Sam Sample, KKR',
  );
});

it("shows the date of a contact's last outreach", async () => {
  await renderApp({ path: 'contacts', contacts: [SAM_AT_KKR], outreach: [buildOutreach()] });

  expect(screen.getByRole('button', { name: /^(Sam|Pat)/ })).toHaveAccessibleName(
    'Sam Sample, KKR, Jan 6',
  );
});

it('adds a contact from an entry, linked back to that entry', async () => {
  await renderApp({
    path: 'pipeline/custom-entry',
    pipelineEntries: [buildPipelineEntry({ firmId: null })],
  });

  await pressButton('Add contact');
  await enterText('Name', 'Sam Sample');
  await pressButton('Save');
  await pressButton(/^Sam Sample/);

  expect(screen.getByRole('button', { name: 'Example Ridge, Target · 0/7' })).toBeOnTheScreen();
});

it('links a typed firm name to the directory', async () => {
  await renderApp({ path: 'contacts/new' });

  await enterText('Name', 'Sam Sample');
  await enterText('Firm', 'h&f');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Hellman & Friedman, Megafund/ })).toBeOnTheScreen();
});

it("shows a contact's latest outreach on the directory firm", async () => {
  await renderApp({
    path: 'firms/kkr',
    contacts: [SAM_AT_KKR],
    outreach: [
      buildOutreach({ summary: 'Latest summary' }),
      buildOutreach({ id: 'old', date: '2026-12-01', summary: 'Old summary' }),
    ],
  });

  expect(screen.getByText(/summary$/)).toHaveTextContent('Latest summary');
});

it('adds outreach to the timeline on the chosen date', async () => {
  const { datePicker } = await renderApp({ path: 'contacts/sam', contacts: [SAM_AT_KKR] });
  datePicker.pickDate.mockResolvedValue(new Date('2027-01-04T23:30'));

  await pressButton('Add outreach');
  await pressRadio('Coffee');
  await pressButton(/^Date,/);
  await enterText('Summary', 'Offered to flag my name');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Coffee, Jan 4. Offered to flag my name' }),
  ).toBeOnTheScreen();
});

it('rejects outreach dated after today', async () => {
  const { datePicker } = await renderApp({
    path: 'contacts/sam/outreach/new',
    contacts: [SAM_AT_KKR],
  });
  datePicker.pickDate.mockResolvedValue(new Date('2027-01-10T09:00'));

  await pressButton(/^Date,/);

  expect(screen.getByText(/^Choose today or earlier/)).toBeOnTheScreen();
});

it('completes an overdue follow-up when new outreach is logged', async () => {
  await renderApp({
    path: 'contacts/sam',
    contacts: [SAM_AT_KKR],
    outreach: [buildOutreach({ followUpAt: YESTERDAY })],
  });
  expect(screen.getByText('Follow-up overdue')).toBeOnTheScreen();

  await pressButton('Add outreach');
  await pressButton('Save');

  expect(screen.queryByText('Follow-up overdue')).not.toBeOnTheScreen();
});

it('deletes one outreach log', async () => {
  await renderApp({ path: 'contacts/sam', contacts: [SAM_AT_KKR], outreach: [buildOutreach()] });

  await pressButton(/^Email, Jan 6/);
  await pressButton('Delete outreach');
  await pressButton('Delete');

  expect(screen.getByText(/^No outreach yet/)).toBeOnTheScreen();
});

it.each([
  ['Email', { email: 'sam@example.com' }, 'mailto:sam@example.com'],
  ['Call', { phone: '+1 212 555 0100' }, 'tel:+12125550100'],
  ['LinkedIn', { linkedinUrl: 'linkedin.com/in/sam' }, 'https://linkedin.com/in/sam'],
])('opens %s from the contact', async (label, fields, url) => {
  const { linking } = await renderApp({ path: 'contacts/sam', contacts: [buildContact(fields)] });

  await pressButton(label);

  expect(linking.openedDestinations).toEqual([url]);
});
