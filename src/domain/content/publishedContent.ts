import { z } from 'zod';

import { splitIntoChunks } from '@/domain/collections/collections';
import { createJsonCodec } from '@/domain/text/createJsonCodec';

import { type Content, contentSchema } from './content';
import { listReferenceErrors } from './listReferenceErrors';

/** A code point takes at most 4 bytes, so a chunk stays below Firestore's limit of 1 MiB. */
const CHUNK_CODE_POINT_COUNT = 200_000;
const MAX_CHUNK_COUNT = 100;

export const RELEASE_PATH = 'content/version';

/** The document at `RELEASE_PATH`. */
export const releaseSchema = z.object({
  version: z.int().positive(),
  chunkCount: z.int().positive().max(MAX_CHUNK_COUNT),
});
export type Release = z.infer<typeof releaseSchema>;

export const chunkSchema = z.object({ text: z.string() });

/** Each version has its own paths, so publishing never alters a download in progress. */
export function getChunkPath(version: number, index: number): string {
  return `content/v${version}/chunks/${index}`;
}

/** Splits the JSON of `content` between code points, so that each chunk is valid Unicode. */
export function encodeContent(content: Content): string[] {
  const codePoints = Array.from(JSON.stringify(content));
  return splitIntoChunks(codePoints, CHUNK_CODE_POINT_COUNT).map((chunk) => chunk.join(''));
}

/** Returns the content in `chunks`, or null unless it is complete, valid and of `version`. */
export function decodeContent(chunks: string[], version: number): Content | null {
  const { data: content } = createJsonCodec(z.string(), contentSchema).safeParse(chunks.join(''));
  if (content?.manifest.version !== version) return null;
  return listReferenceErrors(content).length === 0 ? content : null;
}
