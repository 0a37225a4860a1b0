// Runs the command in its arguments with the Firebase emulators, starting them if necessary.
import { spawnSync } from 'node:child_process';

import { EMULATOR_PROJECT_ID } from '@dev/emulators/emulatorConfig';

import { areEmulatorsRunning } from './areEmulatorsRunning';

// Without this variable the Admin SDK probes a cloud metadata address for credentials.
const env = { ...process.env, METADATA_SERVER_DETECTION: 'none' };

/** Exits with the status of `program` if it fails. */
function runProgram(program: string, parameters: string[]): void {
  const { status, error } = spawnSync(program, parameters, { stdio: 'inherit', env });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

function requireProgram(program: string, description: string): void {
  if (spawnSync(program, ['--version'], { env }).status === 0) return;
  console.error(`The Firebase emulators need ${description} on PATH. See the README.`);
  process.exit(1);
}

function quoteForShell(word: string): string {
  return /^[\w./-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`;
}

async function runWithEmulators([program, ...parameters]: string[]): Promise<void> {
  if (!program) throw new Error('Usage: runWithEmulators.ts <program> [arguments]');
  if (await areEmulatorsRunning()) return runProgram(program, parameters);

  requireProgram('firebase', 'the Firebase CLI');
  requireProgram('java', 'Java 17 or later');
  runProgram('npm', ['run', 'build', '--workspace', 'functions']);
  runProgram('firebase', [
    'emulators:exec',
    '--only=auth,firestore,functions',
    `--project=${EMULATOR_PROJECT_ID}`,
    [program, ...parameters].map(quoteForShell).join(' '),
  ]);
}

void runWithEmulators(process.argv.slice(2));
