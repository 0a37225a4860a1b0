import { saveRecords } from '@/database/records';
import { contactTable, outreachTable } from '@/database/schema/contactTables';
import { type Contact, EMPTY_CONTACT_VALUES, getEntryEmployer } from '@/domain/contacts/contact';
import { CHANNELS, type Outreach } from '@/domain/contacts/outreach';
import { addCalendarDays, toCalendarDay } from '@/domain/dates/calendarDay';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { pickItem } from '@/domain/random/random';

import { getSampleTime } from './getSampleTime';
import { type SampleOptions, type SeedContext } from './SeedContext';

const USUAL_CONTACT_COUNT = 200;
const OUTREACH_PER_CONTACT = 3;

// Every person here is fictional.
const FIRST_NAMES = [
  'Ada',
  'Bríd',
  'Chen',
  'Dev',
  'Elif',
  'Femi',
  'Greta',
  'Hiro',
  'Inès',
  'Jonah',
  'Kavya',
  'Luis',
  'Mara',
  'Noor',
  'Owen',
  'Priya',
  'Quinn',
  'Rosa',
  'Theo',
  'Zoë',
];
const LAST_NAMES = [
  'Sample',
  'Example',
  'Placeholder',
  'Ejemplo',
  'Muster',
  'Exemple',
  'O’Demo',
  'Specimen',
];
const ROLES = ['Associate', 'Senior Associate', 'VP', 'Principal', 'Partner'];
const SOURCES = ['College alum', 'Former analyst in my group', 'Cold email', 'Headhunter intro'];
const SUMMARIES = [
  'Expect a one-hour model and questions on add-on math. Offered to flag my name.',
  'Twenty minutes on the healthcare team and how associates are staffed.',
  'Intro through the alumni network.',
  'Sent my deal sheet. Will hear back after their investment committee meets.',
  'Said to come with one business I would buy, and the price I would pay.',
];

export function buildContacts(
  { random, scale }: SampleOptions,
  entries: PipelineEntry[],
): Contact[] {
  const fixedContacts: Contact[] = [
    {
      ...EMPTY_CONTACT_VALUES,
      id: 'sample-contact',
      name: 'Sam Sample',
      role: 'Senior Associate',
      source: 'College alum',
      company: 'Audax Private Equity',
      firmId: 'audax-private-equity',
      email: 'sam@example.com',
      phone: '+1 212 555 0100',
      linkedinUrl: 'linkedin.com/in/example',
    },
    {
      ...EMPTY_CONTACT_VALUES,
      id: 'long-name',
      name: 'Alexandria Maximiliana Placeholder-Featherstonehaugh de la Ejemplo Jr., CFA, CPA',
      role: 'Managing Director and Co-Head of North American Business Services',
      company: 'Example Bank, N.A.',
    },
  ];
  const randomContacts = Array.from(
    { length: USUAL_CONTACT_COUNT * scale - fixedContacts.length },
    (_, index) => ({
      ...EMPTY_CONTACT_VALUES,
      ...getEntryEmployer(pickItem(entries, random)),
      id: `contact-${index}`,
      name: `${pickItem(FIRST_NAMES, random)} ${pickItem(LAST_NAMES, random)}`,
      role: pickItem(ROLES, random),
      source: pickItem(SOURCES, random),
      email: `contact${index}@example.com`,
    }),
  );
  return [...fixedContacts, ...randomContacts];
}

function buildOutreach(
  { now, random }: SeedContext,
  contact: Contact,
  contactIndex: number,
): Outreach[] {
  const hasFollowUp = contactIndex === 0 || random() < 0.05;
  return Array.from({ length: OUTREACH_PER_CONTACT }, (_, index) => ({
    id: `${contact.id}-outreach-${index}`,
    contactId: contact.id,
    pipelineEntryId: contact.pipelineEntryId,
    date: addCalendarDays(toCalendarDay(now), -3 - index * 14 - (contactIndex % 14)),
    channel: pickItem(CHANNELS, random),
    summary: SUMMARIES[(contactIndex + index) % SUMMARIES.length] ?? '',
    followUpAt: hasFollowUp && index === 0 ? getSampleTime(now, contactIndex % 14, 17) : null,
  }));
}

export async function seedContacts(context: SeedContext, entries: PipelineEntry[]): Promise<void> {
  const contacts = buildContacts(context, entries);
  await saveRecords(context, contactTable, contacts);
  await saveRecords(
    context,
    outreachTable,
    contacts.flatMap((contact, index) => buildOutreach(context, contact, index)),
  );
}
