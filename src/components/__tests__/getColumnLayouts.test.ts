import { getColumnLayouts } from '../getColumnLayouts';

const ROWS = [
  ['1000 1000 1000', '100'],
  ['10', '10'],
];

function listColumnWidths(visibleWidth: number, fontScale = 1) {
  return getColumnLayouts(ROWS, fontScale, visibleWidth).map((column) => column.flexBasis);
}

it('keeps every cell on one line when that fits', () => {
  expect(listColumnWidths(300)).toEqual([120, 28]);
});

it('wraps a phrase rather than scroll', () => {
  expect(listColumnWidths(120)).toEqual([76, 28]);
});

it('widens the columns again when the table must scroll anyway', () => {
  expect(listColumnWidths(100)).toEqual([116, 32]);
});

it('scales the columns with the text size', () => {
  expect(listColumnWidths(600, 2)).toEqual([240, 56]);
});
