import { buildDeal } from '@tests/support/buildDeal';
import { openTestConnection, openTestDatabase } from '@tests/support/openTestDatabase';

import { deleteDeal, findDeal, listDeals, saveDeal, saveLboOverrides } from '../dealRepository';

describe('dealRepository', () => {
  it('lists deals by code name, ignoring case', async () => {
    const database = await openTestDatabase();
    await database.write(async (context) => {
      await saveDeal(context, buildDeal({ id: 'first', codeName: 'Birch' }));
      await saveDeal(context, buildDeal({ id: 'second', codeName: 'aspen' }));
    });

    const deals = await database.read(listDeals);

    expect(deals.map(({ codeName }) => codeName)).toEqual(['aspen', 'Birch']);
  });

  it('stores fractional, zero and missing figures unchanged', async () => {
    const database = await openTestDatabase();
    const deal = buildDeal({ revenue: 1237.255, growth: 0.005, debt: 0, ebitda: null });

    await database.write((context) => saveDeal(context, deal));

    expect(await database.read((context) => findDeal(context, 'deal'))).toEqual(deal);
  });

  it('keeps the LBO overrides when the sheet is edited', async () => {
    const database = await openTestDatabase();
    const { lboOverrides, ...values } = buildDeal();

    await database.write(async (context) => {
      await saveDeal(context, values);
      await saveLboOverrides(context, { id: 'deal', lboOverrides: { exitMultiple: 12 } });
      await saveDeal(context, { ...values, debt: 400 });
    });

    expect(await database.read(listDeals)).toMatchObject([
      { debt: 400, lboOverrides: { exitMultiple: 12 } },
    ]);
  });

  it('leaves no row for a deleted deal', async () => {
    const connection = await openTestConnection();
    const database = await openTestDatabase({ connection });
    await database.write(async (context) => {
      await saveDeal(context, buildDeal());
      await saveDeal(context, buildDeal({ id: 'other' }));
    });

    await database.write((context) => deleteDeal(context, 'deal'));

    expect(await connection.executeQuery('select id from deals', [])).toEqual([['other']]);
  });
});
