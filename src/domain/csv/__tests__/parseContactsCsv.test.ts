import { readImportFixture } from '@tests/support/csvFiles';

import { assignField, isOmittedColumn, mapOmittedColumnsToNotes } from '../columnMapping';
import { parseContactsCsv } from '../parseContactsCsv';

describe('the sample files', () => {
  it('reads a LinkedIn file below its preamble, without its empty row', () => {
    expect(parseContactsCsv(readImportFixture('linkedin-connections.csv'))).toMatchObject({
      rejectedRows: [],
      contacts: [
        { name: 'Zoë Müller', role: 'Associate', company: 'Hellman & Friedman LLC', email: '' },
        { name: 'Sam O’Connor, CFA', company: 'Example Bank, N.A.', email: 'sam@example.com' },
        { name: '伟 王', linkedinUrl: 'https://www.linkedin.com/in/example-3', source: 'LinkedIn' },
      ],
    });
  });

  it('reads a tracker with a title row, semicolons and a two-line note', () => {
    expect(parseContactsCsv(readImportFixture('tracker-semicolon.csv')).contacts).toMatchObject([
      { name: 'Álvaro Ejemplo', role: 'VP', notes: 'Met at alumni night;\nfollow up in March' },
      { name: 'Bríd Sample', company: 'bain capital', notes: '=2+2' },
      { name: 'Pat Placeholder', email: 'pat@example.com', notes: '- call back' },
    ]);
  });
});

it.each([
  ['tabs', 'Name\tFirm\nZoë Li\tBank, N.A.'],
  ['pipes', 'Name|Firm\nZoë Li|Bank, N.A.'],
  ['a sep line', 'sep=;\nName;Firm\nZoë Li;Bank, N.A.'],
  ['mixed line endings', 'Name,Firm\r\n\rZoë Li,"Bank, N.A."\n'],
  ['other headers in another order', ' COMPANY ,full_name\n"Bank, N.A.",Zoë Li'],
  ['spaces around quoted cells', 'Name, Firm\n "Zoë Li" , "Bank, N.A." '],
  ['decomposed accents and no-break spaces', 'Name,Firm\nZoe\u0308\u00a0Li,"Bank, N.A."'],
  ['a line break in a name', 'Name,Firm\n"Zoë\nLi","Bank, N.A."'],
  ['group headers above the headers', 'Contact,\nName,Firm\nZoë Li,"Bank, N.A."'],
  ['dividers and a repeated header', 'Name,Firm\n-----\nName,Firm\nZoë Li,"Bank, N.A."\n,'],
  ['a surname beside a first name', 'Name,Surname,Firm\nZoë,Li,"Bank, N.A."'],
  ['a surname beside a full name', 'Name,Surname,Firm\nZoë Li,Li,"Bank, N.A."'],
])('reads a file with %s like a clean one', (_, text) => {
  expect(parseContactsCsv(text)).toMatchObject({
    contacts: [{ name: 'Zoë Li', company: 'Bank, N.A.' }],
    rejectedRows: [],
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['no header', readImportFixture('no-header.csv'), 'noHeader'],
    ['one header word in a data row', 'Pat,CPI,Headhunter\nSam,TPG,VP', 'noHeader'],
    [
      'a wider table below',
      'Name,Firm\nPat,KKR\nName,Firm,Role\nSam,TPG,VP',
      'secondTable at rowNumber 3',
    ],
    [
      'a reordered table below',
      'Name,Firm\nPat,KKR\nFirm,Name\nTPG,Sam',
      'secondTable at rowNumber 3',
    ],
    ['no text', ' \n', 'empty'],
    ['only a header', 'Name,Firm\n', 'noRows'],
    ['NUL characters', 'N\0a\0m\0e\0', 'encoding'],
    [
      'an unclosed quote',
      'Name,Firm\nPat,KKR\n"Sam,TPG\nLee,EQT',
      'unbalancedQuote at rowNumber 3',
    ],
    ['30,001 rows', `Name\n${'Sam\n'.repeat(30_001)}`, 'tooManyRows'],
  ])('throws for %s', (_, text, expectedProblem) => {
    expect(() => parseContactsCsv(text)).toThrow(`problem is ${expectedProblem}`);
  });
});

describe('a row that cannot be read', () => {
  it.each([
    ['no name', ',KKR', 'Name is missing.'],
    ['a long name', `${'a'.repeat(81)},KKR`, "Name can't be over 80 characters."],
    [
      'an unquoted comma',
      'Sam, CFA,KKR',
      'More cells than headers. Put text that contains a separator in quotes.',
    ],
  ])('reports %s with the spreadsheet row number', (_, row, reason) => {
    const { rejectedRows } = parseContactsCsv(`My tracker\n\nName,Firm\n"Pat\nLee",TPG\n${row}`);

    expect(rejectedRows).toMatchObject([{ rowNumber: 5, reason }]);
  });
});

describe('the column mapping', () => {
  const text = 'Name,School,Notes,,Comments\nSam,Wharton,Runs,London,Call first';
  const { columns } = parseContactsCsv(text);

  it('lists unknown and unnamed columns as omitted', () => {
    expect(columns.filter(isOmittedColumn)).toMatchObject([
      { header: 'School' },
      { header: 'Column 4' },
    ]);
  });

  it('labels omitted columns that are added to the notes', () => {
    expect(parseContactsCsv(text, mapOmittedColumnsToNotes(columns)).contacts).toMatchObject([
      { notes: 'School: Wharton\nRuns\nColumn 4: London\nCall first' },
    ]);
  });

  it('takes a field from its previous column when it is assigned to another', () => {
    const fields = assignField(columns, 1, 'name').map((column) => column.field);

    expect(fields).toEqual([null, 'name', 'notes', null, 'notes']);
  });
});
