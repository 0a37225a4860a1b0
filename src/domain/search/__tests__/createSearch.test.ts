import { getFirmSearchDocument } from '@/domain/firms/firm';
import { bundledContent } from '@/services/content/bundledContent';

import { createSearch } from '../createSearch';

const searchFirms = createSearch(bundledContent.firms(), getFirmSearchDocument);

function searchTitles(titles: string[], query: string) {
  return createSearch(titles, (title) => ({ title, body: '' }))(query);
}

it.each([
  ['hellman and friedman', 'Hellman & Friedman'],
  ['HELLMAN friedm', 'Hellman & Friedman'],
  ['H&F', 'Hellman & Friedman'],
  ['hig', 'H.I.G. Capital'],
  ['varde', 'Värde Partners'],
  ['CD&R', 'Clayton, Dubilier & Rice'],
  ['kkr', 'KKR'],
  ['blackstone', 'Blackstone'],
  ['carlyle', 'Carlyle'],
  ['tpg', 'TPG'],
])('ranks first for "%s" the firm %s', (query, name) => {
  expect(searchFirms(query)[0]?.name).toBe(name);
});

it('ignores apostrophes', () => {
  expect(searchTitles(['O’Connor', 'Connor'], 'oconnor')).toEqual(['O’Connor']);
});

it('finds a name in a script without letter case', () => {
  expect(searchTitles(['伟 王', 'Sam'], '王')).toEqual(['伟 王']);
});

it('requires every term', () => {
  expect(searchTitles(['Bain Capital', 'Bain Credit'], 'bain cap')).toEqual(['Bain Capital']);
});

it('does not treat the initial in M&A as a prefix', () => {
  expect(searchTitles(['M&A process', 'Margin analysis'], 'm&a')).toEqual(['M&A process']);
});

it('returns every item for a blank query', () => {
  expect(searchTitles(['B', 'A'], '  ')).toEqual(['B', 'A']);
});
