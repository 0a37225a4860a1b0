import { z } from 'zod';

import { calculateLboAnswer } from '@/domain/lbo/lboAnswer';
import { paperLboSchema, type PaperLbo } from '@/domain/lbo/paperLbo';
import { buildLboPrompt, type LboPrompt } from '@/domain/lbo/prompt/buildLboPrompt';
import { buildSolutionSteps } from '@/domain/lbo/solution/buildSolutionSteps';
import { type SolutionStep } from '@/domain/lbo/solution/solutionStep';
import { type SolutionTable } from '@/domain/lbo/solution/solutionTable';
import { isPlausibleDeal } from '@/domain/lbo/variants/isPlausibleDeal';

import { readJsonFile } from './readContentFile';

const authoredPaperLboSchema = paperLboSchema
  .omit({ prompt: true, steps: true, answerIrr: true, answerMoic: true })
  .strict();

type AuthoredPaperLbo = z.infer<typeof authoredPaperLboSchema>;

/** Validates the authored paper LBOs and computes the prompt, steps and answers of each. */
export function buildPaperLbos(): PaperLbo[] {
  return readJsonFile('content/paper-lbos.json', z.array(authoredPaperLboSchema)).map(
    buildPaperLbo,
  );
}

function buildPaperLbo(authored: AuthoredPaperLbo): PaperLbo {
  if (!isPlausibleDeal(authored.assumptions)) {
    throw new Error(`The assumptions of ${authored.id} are outside the limits of isPlausibleDeal`);
  }
  const { irr, moic } = calculateLboAnswer(authored);
  return {
    ...authored,
    prompt: formatPrompt(buildLboPrompt(authored)),
    steps: buildSolutionSteps(authored).map(formatStep),
    answerIrr: irr,
    answerMoic: moic,
  };
}

function formatPrompt({ situation, taskText, assumptionRows, conventions }: LboPrompt): string {
  const assumptionList = assumptionRows
    .map(({ label, value }) => `- ${label}: ${value}`)
    .join('\n');
  return [situation, taskText, assumptionList, conventions.join(' ')].join('\n\n');
}

function formatStep({ title, text, table, shortcut }: SolutionStep): string {
  const tables = table ? [formatTable(table)] : [];
  return [`**${title}.** ${text}`, ...tables, `Shortcut: ${shortcut}`].join('\n\n');
}

function formatTable({ header, rows }: SolutionTable): string {
  const delimiterRow = { label: '---', cells: header.cells.map(() => '---:') };
  return [header, delimiterRow, ...rows]
    .map(({ label, cells }) => `| ${[label, ...cells].join(' | ')} |`)
    .join('\n');
}
