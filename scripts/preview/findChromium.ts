import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath.split(delimiter).map((directory) => join(directory, 'chromium'));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}
