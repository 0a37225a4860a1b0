import parseFrontMatter from 'gray-matter';
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';

/** Parses `value`, or throws an error that names `source` and each invalid field. */
export function parseContent<Output>(
  source: string,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${source} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readJsonFile<Output>(path: string, schema: z.ZodType<Output>): Output {
  return parseContent(path, schema, JSON.parse(readFileSync(path, 'utf8')));
}

export function readMarkdownFile<FrontMatter>(
  path: string,
  frontMatterSchema: z.ZodType<FrontMatter>,
): { frontMatter: FrontMatter; body: string } {
  const { data, content } = parseFrontMatter(readFileSync(path, 'utf8'));
  return { frontMatter: parseContent(path, frontMatterSchema, data), body: content.trim() };
}

/** Returns the paths of the Markdown files in `directory`, sorted by file name. */
export function listMarkdownFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.md'))
    .sort()
    .map((fileName) => `${directory}/${fileName}`);
}
