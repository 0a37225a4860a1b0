import { parseTime } from '@tests/support/builders';
import { readImportFixture } from '@tests/support/csvFiles';

import { parsePipelineCsv } from '../parsePipelineCsv';

function parseFollowUps(...cells: string[]) {
  return parsePipelineCsv(['Firm;Follow-up', ...cells.map((cell) => `KKR;${cell}`)].join('\n'));
}

describe('stages', () => {
  it('reads the stages and month-first dates of the sample file', () => {
    expect(parsePipelineCsv(readImportFixture('pipeline.csv')).entries).toMatchObject([
      { stage: 'superday', followUpAt: parseTime('2031-01-14T09:00'), notes: 'Bring deal sheet' },
      { stage: 'firstRound', followUpAt: parseTime('2031-02-03T09:00') },
      { stage: 'reachedOut', followUpAt: null },
    ]);
  });

  it('reads a blank stage as Target', () => {
    expect(parsePipelineCsv('Firm,Stage\nKKR,').entries).toMatchObject([{ stage: 'target' }]);
  });

  it('rejects a stage that could mean either Rejected or Withdrawn', () => {
    expect(parsePipelineCsv('Firm,Stage\nKKR,Passed').rejectedRows).toMatchObject([
      {
        rowNumber: 2,
        reason:
          "“Passed” isn't a stage. Use one of: Target, Reached out, Headhunter call, First round, Modeling test, Superday, Offer, Accepted, Rejected, Withdrawn.",
      },
    ]);
  });
});

describe('dates', () => {
  it.each([
    '2031-01-14',
    '2031/1/14',
    '1/14/31',
    '14/01/2031',
    '14.01.2031',
    '14-Jan-31',
    '14 January 2031',
    'jan. 14, 2031',
    'Tuesday, January 14th, 2031',
  ])('reads %s as 9:00 AM local time', (cell) => {
    expect(parseFollowUps(cell).entries).toMatchObject([
      { followUpAt: parseTime('2031-01-14T09:00') },
    ]);
  });

  it.each([
    '1/14/2031 16:00',
    '1/14/31 4:00 PM',
    '1/14/2031 4:00:00 PM',
    'Jan 14, 2031 at 4pm',
    '2031-01-14T21:00:00.000Z',
    '2031-01-15 08:00 +11:00',
  ])('reads the time of %s', (cell) => {
    expect(parseFollowUps(cell).entries).toMatchObject([
      { followUpAt: parseTime('2031-01-14T16:00') },
    ]);
  });

  it.each(['2/30/2031', '14-Jan', '47862', 'next week', '1/14/2031 25:00'])(
    'rejects %s',
    (cell) => {
      expect(parseFollowUps(cell).rejectedRows).toMatchObject([
        { reason: `“${cell}” isn't a full date. Write it like 14 Jan 2031.` },
      ]);
    },
  );

  it.each(['TBD', 'n/a', '-'])('reads %s as no date', (cell) => {
    expect(parseFollowUps(cell).entries).toMatchObject([{ followUpAt: null }]);
  });

  it('infers day-first from another row', () => {
    expect(parseFollowUps('03/04/2031', '14/01/2031').entries[0]?.followUpAt).toBe(
      parseTime('2031-04-03T09:00'),
    );
  });

  it('asks for the order when other rows disagree', () => {
    expect(parseFollowUps('1/14/2031', '14/1/2031', '3/4/2031').ambiguousDate?.cell).toBe(
      '3/4/2031',
    );
  });

  it('does not ask when both orders give the same date', () => {
    expect(parseFollowUps('04/04/2031').ambiguousDate).toBeNull();
  });
});
