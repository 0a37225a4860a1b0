import fc from 'fast-check';

import { STAGES } from '@/domain/pipeline/stage';
import { bundledContent } from '@/services/content/bundledContent';
import {
  buildContact,
  buildOutreach,
  buildPipelineEntry,
  TOMORROW,
  YESTERDAY,
} from '@tests/support/builders';
import { previewCsv } from '@tests/support/csvFiles';

import { formatContactsCsv, formatOutreachCsv, formatPipelineCsv } from '../formatCsv';
import { parseContactsCsv } from '../parseContactsCsv';

describe('an exported file', () => {
  it('has a byte order mark, readable names and local times with their offset', () => {
    const entry = buildPipelineEntry({ stage: 'firstRound', followUpAt: TOMORROW });

    expect(formatPipelineCsv([entry], [])).toBe(
      '\ufeffFirm,Stage,Follow-up,Headhunter,Notes\r\nKKR,First round,2027-01-10 09:00 -05:00,,\r\n',
    );
  });

  it.each(['America/Los_Angeles', 'Australia/Melbourne'])(
    'keeps an outreach date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const outreach = buildOutreach({ date: '2027-01-12', summary: 'Intro' });

      expect(formatOutreachCsv([outreach], [buildContact({ company: 'KKR' })], [])).toBe(
        '\ufeffDate,Contact,Firm,Channel,Summary,Follow-up\r\n2027-01-12,Sam Sample,KKR,Email,Intro,\r\n',
      );
    },
  );

  it.each(['=1+1', '+1 212 555 0100', '- call back', '@Sam', '=1\n+1', '02075550100'])(
    'keeps %j as text',
    (notes) => {
      expect(formatContactsCsv([buildContact({ notes })])).toContain(`,"'${notes}"\r\n`);
    },
  );
});

describe('importing an exported file', () => {
  it('restores every field of a contact', () => {
    const { id, ...values } = buildContact({
      name: 'Zoë "Z" O’Connor, CFA',
      role: 'VP; Healthcare',
      company: 'KKR',
      firmId: 'kkr',
      email: 'zoe@example.com',
      phone: '+1 212 555 0100',
      linkedinUrl: 'linkedin.com/in/example',
      source: '@Sam',
      notes: '- call back\n\n=1+1',
    });

    expect(previewCsv(formatContactsCsv([{ id, ...values }])).rows[0]?.contact).toEqual(values);
  });

  it.each(STAGES)('restores every field of an entry at %s, in another time zone', (stage) => {
    const entry = buildPipelineEntry({
      stage,
      headhunterId: 'glocap',
      followUpAt: YESTERDAY,
      notes: "'=1",
    });
    const { id, position, ...values } = entry;
    const text = formatPipelineCsv([entry], bundledContent.headhunters());

    setTimeZone('Australia/Melbourne');

    expect(previewCsv(text).rows[0]?.entry).toEqual(values);
  });

  it('restores any note of quotes, separators and formula characters', () => {
    const unit = fc.constantFrom(...'"\',;|\t\n =+-@0a');
    fc.assert(
      fc.property(fc.string({ unit }), (notes) => {
        const { contacts } = parseContactsCsv(formatContactsCsv([buildContact({ notes })]));
        expect(contacts).toMatchObject([{ notes: notes.trim() }]);
      }),
      { numRuns: 1000 },
    );
  });
});
