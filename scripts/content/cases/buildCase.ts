import { minutesToSeconds } from 'date-fns/minutesToSeconds';

import { type CaseStudy, caseStudySchema } from '@/domain/cases/caseStudy';

import { parseContent } from '../readContentFile';
import { type CaseFrontMatter } from './caseFrontMatter';
import {
  fillPlaceholders,
  mergePlaceholders,
  type Placeholders,
  prefixPlaceholders,
} from './fillPlaceholders';
import { formatAssumptions } from './formatAssumptions';
import { formatBalanceSheetFigures, formatSolution } from './formatSolution';
import { parseCaseBody } from './parseCaseBody';
import { formatHistoryCells, renderExhibits } from './renderExhibits';
import { renderStatements } from './renderStatements';
import { type CaseSolution, solveCase, solveSensitivity } from './solveCase';

/** Builds one case from its source file. `path` identifies the file in error messages. */
export function buildCase(path: string, frontMatter: CaseFrontMatter, body: string): CaseStudy {
  const { id, title, industry, summary, format, free, timeLimitMinutes } = frontMatter;
  const solution = solveCase(path, frontMatter);
  const filledBody = fillPlaceholders(path, body, buildPlaceholders(path, frontMatter, solution));
  const { sourcesAndUses, years, exit, moic, irr } = solution.result;

  return parseContent(path, caseStudySchema, {
    id,
    title,
    industry,
    summary,
    format,
    free,
    timeLimitSec: minutesToSeconds(timeLimitMinutes),
    ...parseCaseBody(path, filledBody),
    ...(format !== 'memo' && {
      answerKey: {
        sponsorEquity: sourcesAndUses.sponsorEquity,
        yearOneFreeCashFlow: years[0]?.freeCashFlow,
        exitNetDebt: exit.netDebt,
        moic,
        irr,
      },
      statements: renderStatements(solution, frontMatter.trancheNames),
    }),
  });
}

function buildPlaceholders(
  path: string,
  frontMatter: CaseFrontMatter,
  solution: CaseSolution,
): Placeholders {
  const { entryEbitda } = solution.result.sourcesAndUses;
  const sensitivityFigures = Object.keys(frontMatter.sensitivities).map((name) =>
    prefixPlaceholders(name, formatFigures(solveSensitivity(path, frontMatter, name))),
  );

  return mergePlaceholders([
    formatFigures(solution),
    ...sensitivityFigures,
    prefixPlaceholders('opening', formatBalanceSheetFigures(frontMatter.openingBalanceSheet)),
    prefixPlaceholders('closing', formatBalanceSheetFigures(solution.statements.balanceSheets[0])),
    prefixPlaceholders('evidence', frontMatter.evidence),
    prefixPlaceholders('exhibit', renderExhibits(frontMatter, entryEbitda)),
    prefixPlaceholders('cell', formatHistoryCells(frontMatter, entryEbitda)),
  ]);
}

function formatFigures(solution: CaseSolution): Placeholders {
  return { ...formatAssumptions(solution.assumptions), ...formatSolution(solution) };
}
