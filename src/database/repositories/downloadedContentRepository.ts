import { eq } from 'drizzle-orm';

import { type Content, type ContentSource } from '@/domain/content/content';

import { type ReadContext, type WriteContext } from '../Database';
import { downloadedContentTable as table } from '../schema/syncTables';

function createLazyJsonParser(json: string): () => unknown {
  let value: unknown;
  return () => (value ??= JSON.parse(json));
}

/**
 * Returns the download that supersedes `bundledVersion`. A download made before an app update that
 * changed the bundled content is ignored: it is older, or was validated by other schemas.
 */
export async function findDownloadedContent(
  { orm }: ReadContext,
  bundledVersion: number,
): Promise<ContentSource | null> {
  const rows = await orm.select().from(table).where(eq(table.bundledVersion, bundledVersion));
  if (rows.length === 0) return null;
  const entries = rows.map(({ key, json }) => [key, createLazyJsonParser(json)]);
  return Object.fromEntries(entries) as ContentSource;
}

/** Returns the version of the content in use, without reading that content. */
export async function getContentVersion(
  { orm }: ReadContext,
  bundledVersion: number,
): Promise<number> {
  const row = await orm
    .select({ version: table.version })
    .from(table)
    .where(eq(table.bundledVersion, bundledVersion))
    .get();
  return row?.version ?? bundledVersion;
}

export async function replaceDownloadedContent(
  { orm }: WriteContext,
  content: Content,
  bundledVersion: number,
): Promise<void> {
  const { version } = content.manifest;
  await orm.delete(table);
  for (const [key, value] of Object.entries(content)) {
    await orm.insert(table).values({ key, json: JSON.stringify(value), version, bundledVersion });
  }
}
