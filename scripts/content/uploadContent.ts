import { type Firestore } from 'firebase-admin/firestore';

import { type Content } from '@/domain/content/content';
import {
  decodeContent,
  encodeContent,
  getChunkPath,
  type Release,
  RELEASE_PATH,
  releaseSchema,
} from '@/domain/content/publishedContent';

/** Writes the chunks, then the version document, so that no app sees a partial version. */
export async function uploadContent(firestore: Firestore, content: Content): Promise<Release> {
  const { version } = content.manifest;
  const publishedVersion: number = (await firestore.doc(RELEASE_PATH).get()).get('version') ?? 0;
  if (version <= publishedVersion) {
    throw new RangeError(
      `version in content/version.json must exceed the published ${publishedVersion}, received ${version}`,
    );
  }

  const chunks = encodeContent(content);
  if (!decodeContent(chunks, version)) throw new Error(`Content version ${version} is invalid`);
  const release = releaseSchema.parse({ version, chunkCount: chunks.length });
  for (const [index, text] of chunks.entries()) {
    await firestore.doc(getChunkPath(version, index)).set({ text });
  }
  await firestore.doc(RELEASE_PATH).set(release);
  return release;
}
