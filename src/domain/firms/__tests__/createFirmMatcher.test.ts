import { bundledContent } from '@/services/content/bundledContent';

import { createFirmMatcher } from '../createFirmMatcher';

const matchFirm = createFirmMatcher(bundledContent.firms());

it.each([
  ['Hellman & Friedman LLC', 'hellman-friedman'],
  ['The Carlyle Group', 'carlyle'],
  ['KKR & Co. Inc.', 'kkr'],
  ['bain capital', 'bain-capital'],
])('matches "%s" to %s', (name, firmId) => {
  expect(matchFirm(name)?.id).toBe(firmId);
});

it.each(['Bain & Company', 'Bain & Co.', 'Hellman', 'Example Bank, N.A.', ''])(
  'returns null for "%s"',
  (name) => {
    expect(matchFirm(name)).toBeNull();
  },
);
