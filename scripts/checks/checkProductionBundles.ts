import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { z } from 'zod';

import { readJsonFile } from '../content/readContentFile';

const OUTPUT_DIRECTORY = 'build/production';
/** React Native ships no Hermes compiler for Linux on Arm, so there the JavaScript is checked. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const MAX_BUNDLE_BYTES = 9_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|scripts|tests)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJsonFile(`${bundlePath}.map`, sourceMapSchema);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  console.log(`Production bundle, ${platform}: ${(size / 1e6).toFixed(2)} MB, no file from dev/`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
    );
  }
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...BYTECODE_FLAGS],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { fileMetadata } = readJsonFile(`${OUTPUT_DIRECTORY}/metadata.json`, metadataSchema);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, `${OUTPUT_DIRECTORY}/${bundle}`);
}
