import { act } from '@testing-library/react-native';

import { listContacts } from '@/database/repositories/contactRepository';
import { listDeals, saveDeal } from '@/database/repositories/dealRepository';
import { buildDeal } from '@tests/support/buildDeal';
import { buildContact } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';
import { renderAppWithDeal } from '@tests/support/renderAppWithDeal';

describe('a link to an edit form that is open for another record', () => {
  it('does not save the open deal over the linked one', async () => {
    const { database, linking } = await renderAppWithDeal('deals/deal/edit');
    const linkedDeal = buildDeal({ id: 'aspen', codeName: 'Project Aspen' });
    await database.write((context) => saveDeal(context, linkedDeal));
    await act(async () => linking.receiveUrl('hurdle://deals/aspen/edit'));
    await advanceTimers();

    await pressButton('Save');

    expect(await database.read(listDeals)).toEqual([linkedDeal, buildDeal()]);
  });

  it('edits the linked contact', async () => {
    const { database, linking } = await renderApp({
      path: 'contacts/sam/edit',
      contacts: [buildContact(), buildContact({ id: 'pat', name: 'Pat Sample' })],
    });
    await act(async () => linking.receiveUrl('hurdle://contacts/pat/edit'));
    await advanceTimers();

    await enterText('Role', 'Partner');
    await pressButton('Save');

    expect(await database.read(listContacts)).toMatchObject([
      { id: 'pat', role: 'Partner' },
      { id: 'sam', role: '' },
    ]);
  });
});
