import { getAnnualSavingPercent } from '../plan';

it.each([
  [19.99, 99.99, 58],
  [10, 96, 20],
  [10, 120, null],
])('gives for %d a month and %d a year a saving of %s', (monthlyPrice, annualPrice, percent) => {
  const plans = [
    { id: 'monthly', displayPrice: '', price: monthlyPrice },
    { id: 'annual', displayPrice: '', price: annualPrice },
  ] as const;

  expect(getAnnualSavingPercent(plans)).toBe(percent);
});
