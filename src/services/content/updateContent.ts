import { millisecondsInDay } from 'date-fns/constants';

import { type Database } from '@/database/Database';
import {
  getContentVersion,
  replaceDownloadedContent,
} from '@/database/repositories/downloadedContentRepository';
import { findSession, updateSyncState } from '@/database/repositories/syncStateRepository';
import { CloudError } from '@/domain/account/CloudError';
import { type Content } from '@/domain/content/content';
import {
  chunkSchema,
  decodeContent,
  getChunkPath,
  type Release,
  RELEASE_PATH,
  releaseSchema,
} from '@/domain/content/publishedContent';

import { type AccountEnvironment, connectCloud } from '../auth/AccountEnvironment';
import { type RemoteAccount } from '../sync/RemoteAccount';

async function downloadContent(
  remote: RemoteAccount,
  { version, chunkCount }: Release,
): Promise<Content> {
  const chunks: string[] = [];
  for (let index = 0; index < chunkCount; index += 1) {
    const fields = await remote.readContentDocument(getChunkPath(version, index));
    const { data: chunk } = chunkSchema.safeParse(fields);
    if (!chunk) throw new CloudError('invalidContent');
    chunks.push(chunk.text);
  }
  const content = decodeContent(chunks, version);
  if (!content) throw new CloudError('invalidContent');
  return content;
}

/**
 * Stores the published content if it is newer, in one transaction, and resolves to true if it did.
 * A failure leaves the current content in place. While signed out it sends nothing.
 */
export async function updateContent(
  environment: AccountEnvironment,
  bundledVersion: number,
): Promise<boolean> {
  const { database } = environment;
  const session = await database.read(findSession);
  if (!session) return false;
  const remote = (await connectCloud(environment)).openAccount(session.accountId);
  await database.write((context) => updateSyncState(context, { contentCheckedAt: context.now }));

  const { data: release } = releaseSchema.safeParse(await remote.readContentDocument(RELEASE_PATH));
  const version = await database.read((context) => getContentVersion(context, bundledVersion));
  if (!release || release.version <= version) return false;

  const content = await downloadContent(remote, release);
  await database.write((context) => replaceDownloadedContent(context, content, bundledVersion));
  return true;
}

/** Returns true while signed in, unless the last check is less than a day from `now`. */
export async function isContentCheckDue(database: Database, now: number): Promise<boolean> {
  const session = await database.read(findSession);
  return session !== null && Math.abs(now - (session.contentCheckedAt ?? 0)) >= millisecondsInDay;
}
