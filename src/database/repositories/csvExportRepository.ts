import { count } from 'drizzle-orm';

import { type ExportKind } from '@/domain/csv/csvFields';
import { formatContactsCsv, formatOutreachCsv, formatPipelineCsv } from '@/domain/csv/formatCsv';
import { type Headhunter } from '@/domain/firms/headhunter';

import { type ReadContext } from '../Database';
import { isLive } from '../records';
import { listContacts } from './contactRepository';
import { IS_OUTREACH_CONTACT, listOutreach } from './outreachRepository';
import { listPipelineEntries } from './pipelineRepository';
import { contactTable, outreachTable } from '../schema/contactTables';
import { pipelineEntryTable } from '../schema/pipelineTables';

export async function countExportRows({ orm }: ReadContext): Promise<Record<ExportKind, number>> {
  const [outreach] = await orm
    .select({ rowCount: count() })
    .from(outreachTable)
    .innerJoin(contactTable, IS_OUTREACH_CONTACT)
    .where(isLive(outreachTable));
  return {
    pipeline: await orm.$count(pipelineEntryTable, isLive(pipelineEntryTable)),
    contacts: await orm.$count(contactTable, isLive(contactTable)),
    outreach: outreach?.rowCount ?? 0,
  };
}

/** Returns every record of `kind` as CSV text. */
export async function exportRecords(
  context: ReadContext,
  kind: ExportKind,
  headhunters: readonly Headhunter[],
): Promise<string> {
  switch (kind) {
    case 'pipeline':
      return formatPipelineCsv(await listPipelineEntries(context), headhunters);
    case 'contacts':
      return formatContactsCsv(await listContacts(context));
    case 'outreach':
      return formatOutreachCsv(
        await listOutreach(context),
        await listContacts(context),
        await listPipelineEntries(context),
      );
  }
}
