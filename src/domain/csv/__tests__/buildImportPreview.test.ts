import { buildContact, buildPipelineEntry } from '@tests/support/builders';
import { previewCsv, readImportFixture } from '@tests/support/csvFiles';

import { isSelectableRow } from '../previewRow';

it.each([
  ['Name,Firm,Status,Follow-up', 'contacts'],
  ['Who,Fund,Title,Email', 'contacts'],
  ['Name', 'contacts'],
  ['Name,Stage', 'pipeline'],
  ['Firm,Role,Source', 'pipeline'],
  ['Firm,Contact,Stage,Headhunter', 'pipeline'],
])('reads the headers %s as %s', (headers, expectedKind) => {
  expect(previewCsv(`${headers}\nExample`).kind).toBe(expectedKind);
});

describe('employers', () => {
  it('preselects only the people at directory firms in a LinkedIn file', () => {
    expect(previewCsv(readImportFixture('linkedin-connections.csv')).rows).toMatchObject([
      {
        isPreselected: true,
        contact: { company: 'Hellman & Friedman', firmId: 'hellman-friedman' },
      },
      { isPreselected: false, contact: { company: 'Example Bank, N.A.', firmId: null } },
      { isPreselected: true, contact: { company: 'KKR', firmId: 'kkr' } },
    ]);
  });

  it('does not link a name that only contains a directory firm', () => {
    expect(previewCsv('Name,Firm\nSam,Carlyle Hotel').rows[0]?.contact?.firmId).toBeNull();
  });

  it('links a custom pipeline entry', () => {
    const entries = [buildPipelineEntry({ firmId: null })];

    const { rows } = previewCsv('Name,Firm\nSam,example ridge LLC', { entries });

    expect(rows[0]?.contact?.pipelineEntryId).toBe('custom-entry');
  });

  it('links a headhunter', () => {
    expect(previewCsv('Name,Firm\nSam,glocap').rows[0]?.contact?.headhunterId).toBe('glocap');
  });

  it("keeps an entry's unknown headhunter in its notes", () => {
    expect(previewCsv('Firm,Headhunter,Notes\nKKR,Jo Example,Call').rows[0]?.entry).toMatchObject({
      headhunterId: null,
      notes: 'Call\nHeadhunter: Jo Example',
    });
  });
});

describe('duplicate contacts', () => {
  const HEADERS = 'Name,Firm,Role,Email,LinkedIn';

  it.each([
    ['firms', 'Sam Li,KKR', 'Sam Li,TPG'],
    ['roles', 'Sam Li,KKR,Associate', 'Sam Li,KKR,Partner'],
    ['emails', 'Sam Li,KKR,,sam@example.com', 'Sam Li,KKR,,sli@example.com'],
    ['profiles', 'Sam Li,KKR,,,linkedin.com/in/a', 'Sam Li,KKR,,,linkedin.com/in/b'],
    ['names and one inbox', 'Sam Li,CPI,,team@example.com', 'Pat Li,CPI,,team@example.com'],
  ])('keeps two people with different %s', (_, first, second) => {
    expect(previewCsv([HEADERS, first, second].join('\n')).rows).toMatchObject([
      { status: 'new' },
      { status: 'new' },
    ]);
  });

  it.each([
    ['a name and a firm', 'Zoë Li,H&F,VP', 'zoe li,Hellman and Friedman'],
    ['a name and an email', 'Sam Li,KKR,,sam@example.com', 'Sam Li,TPG,,SAM@example.com'],
    ['a profile', 'Sam Li,,,,linkedin.com/in/a', 'Samuel Li,,,,https://www.linkedin.com/in/a/'],
  ])('marks the second of two rows that share %s', (_, first, second) => {
    expect(previewCsv([HEADERS, first, second].join('\n')).rows[1]).toMatchObject({
      status: 'duplicate',
      message: 'Same person as row 2.',
      isPreselected: false,
    });
  });

  it('recognizes a stored contact that has since gained an email', () => {
    const contacts = [buildContact({ company: 'KKR', email: 'sam@example.com' })];

    expect(previewCsv('Name,Firm\nSam Sample,KKR', { contacts }).rows).toMatchObject([
      { status: 'duplicate', message: 'Already in your contacts.' },
    ]);
  });
});

describe('duplicate entries', () => {
  it('marks an alias of a firm in an earlier row', () => {
    expect(previewCsv('Firm\nCarlyle\nThe Carlyle Group').rows[1]?.message).toBe(
      'Same firm as row 2.',
    );
  });

  it('offers no second entry for a stored directory firm', () => {
    const { rows } = previewCsv('Firm\nKKR', { entries: [buildPipelineEntry()] });

    expect(rows).toMatchObject([{ status: 'duplicate', message: 'Already in your pipeline.' }]);
    expect(rows.filter(isSelectableRow)).toEqual([]);
  });
});
