import { type IconName } from '@/components/Icon';
import { type ExportKind } from '@/domain/csv/csvFields';
import { formatCount } from '@/domain/text/formatCount';

export const KIND_LABELS: Record<ExportKind, string> = {
  pipeline: 'Pipeline',
  contacts: 'Contacts',
  outreach: 'Outreach',
};

export const KIND_ICONS: Record<ExportKind, IconName> = {
  pipeline: 'funnel-outline',
  contacts: 'people-outline',
  outreach: 'chatbubbles-outline',
};

const RECORD_NOUNS: Record<ExportKind, string> = {
  pipeline: 'firm',
  contacts: 'contact',
  outreach: 'log',
};

/** Formats a number of records of `kind`: `1 firm`, `3 contacts`. */
export function formatRecordCount(recordCount: number, kind: ExportKind): string {
  return formatCount(recordCount, RECORD_NOUNS[kind]);
}
