import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildImportPreview, type ImportOptions } from '@/domain/csv/buildImportPreview';
import { type ImportContext } from '@/domain/csv/previewRow';
import { bundledContent } from '@/services/content/bundledContent';
import { type PickedFile } from '@/services/fileSystem/FileSystem';

export function readImportFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures/import', fileName), 'utf8');
}

export function buildPickedFile(text: string, fields: Partial<PickedFile> = {}): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(text));
  return { name: 'tracker.csv', byteCount: bytes.length, readBytes: async () => bytes, ...fields };
}

/** Previews `text` against the bundled directory and the given stored records. */
export function previewCsv(
  text: string,
  { contacts = [], entries = [], ...options }: ImportOptions & Partial<ImportContext> = {},
) {
  const content = { firms: bundledContent.firms(), headhunters: bundledContent.headhunters() };
  return buildImportPreview(text, { ...content, contacts, entries }, options);
}
