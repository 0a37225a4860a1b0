import { getMonogram } from '../getMonogram';

it.each([
  ['KKR', 'KKR'],
  ['H.I.G. Capital', 'HIG'],
  ['Hellman & Friedman', 'HF'],
  ['The Riverside Company', 'RC'],
  ['álvaro ejemplo', 'ÁE'],
  ['???', '?'],
])('abbreviates "%s" as %s', (name, monogram) => {
  expect(getMonogram(name)).toBe(monogram);
});
