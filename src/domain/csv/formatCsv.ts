import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { indexById } from '@/domain/collections/collections';
import { type Contact } from '@/domain/contacts/contact';
import { CHANNEL_LABELS, type Outreach } from '@/domain/contacts/outreach';
import { type CalendarDay } from '@/domain/dates/calendarDay';
import { type Headhunter } from '@/domain/firms/headhunter';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { STAGE_LABELS, STAGES } from '@/domain/pipeline/stage';

import { ESCAPED_CELL_PATTERN } from './cellEscaping';
import { type ExportKind, FIELD_LABELS } from './csvFields';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const CONTACT_FIELDS = [
  'name',
  'role',
  'company',
  'email',
  'phone',
  'linkedinUrl',
  'source',
  'notes',
] as const;

type ExportColumn<Item> = [header: string, getCell: (item: Item) => string | undefined];

function formatTable<Item>(items: readonly Item[], columns: ExportColumn<Item>[]): string {
  const headers = columns.map(([header]) => header);
  const rows = items.map((item) => columns.map(([, getCell]) => getCell(item)?.trim() ?? ''));
  const table = unparse([headers, ...rows], { escapeFormulae: ESCAPED_CELL_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

function formatFollowUp({ followUpAt }: { followUpAt: number | null }): string {
  return followUpAt === null ? '' : format(followUpAt, 'yyyy-MM-dd HH:mm xxx');
}

/** Lists `entries` by stage, keeping their order within each stage. */
export function formatPipelineCsv(
  entries: readonly PipelineEntry[],
  headhunters: readonly Headhunter[],
): string {
  const headhuntersById = indexById(headhunters);
  const sortedEntries = STAGES.flatMap((stage) => entries.filter((entry) => entry.stage === stage));
  return formatTable(sortedEntries, [
    [FIELD_LABELS.firmName, (entry) => entry.firmName],
    [FIELD_LABELS.stage, (entry) => STAGE_LABELS[entry.stage]],
    [FIELD_LABELS.followUp, formatFollowUp],
    [FIELD_LABELS.headhunter, (entry) => headhuntersById.get(entry.headhunterId ?? '')?.name],
    [FIELD_LABELS.notes, (entry) => entry.notes],
  ]);
}

export function formatContactsCsv(contacts: readonly Contact[]): string {
  return formatTable(
    contacts,
    CONTACT_FIELDS.map((field): ExportColumn<Contact> => [
      FIELD_LABELS[field],
      (contact) => contact[field],
    ]),
  );
}

export function formatOutreachCsv(
  outreach: readonly Outreach[],
  contacts: readonly Contact[],
  entries: readonly PipelineEntry[],
): string {
  const contactsById = indexById(contacts);
  const entriesById = indexById(entries);
  const getFirmName = ({ pipelineEntryId, contactId }: Outreach): string | undefined =>
    entriesById.get(pipelineEntryId ?? '')?.firmName ?? contactsById.get(contactId)?.company;

  return formatTable(outreach, [
    ['Date', (record) => record.date],
    ['Contact', (record) => contactsById.get(record.contactId)?.name],
    [FIELD_LABELS.firmName, getFirmName],
    ['Channel', (record) => CHANNEL_LABELS[record.channel]],
    ['Summary', (record) => record.summary],
    [FIELD_LABELS.followUp, formatFollowUp],
  ]);
}

export function getExportFileName(kind: ExportKind, today: CalendarDay): string {
  return `hurdle-${kind}-${today}.csv`;
}
