import { mkdirSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

import { type Content, contentSchema } from '@/domain/content/content';
import { listReferenceErrors } from '@/domain/content/listReferenceErrors';
import { type Firm } from '@/domain/firms/firm';
import { headhunterSchema } from '@/domain/firms/headhunter';

import { buildCards } from './buildCards';
import { buildCases } from './buildCases';
import { buildCurriculum } from './buildCurriculum';
import { buildFirms } from './buildFirms';
import { buildPaperLbos } from './buildPaperLbos';
import { buildQuestions } from './buildQuestions';
import { listEditorialErrors } from './listEditorialErrors';
import { parseContent, readJsonFile } from './readContentFile';

const OUTPUT_DIRECTORY = 'assets/content';

function buildContent(): Content {
  const content = parseContent('content/', contentSchema, {
    manifest: readJsonFile('content/version.json', contentSchema.shape.manifest),
    questions: buildQuestions(),
    cards: buildCards(),
    ...buildCurriculum(),
    cases: buildCases(),
    paperLbos: buildPaperLbos(),
    firms: buildFirms(),
    headhunters: readJsonFile('content/headhunters.json', z.array(headhunterSchema)),
  });
  const errors = [...listReferenceErrors(content), ...listEditorialErrors(content)];
  if (errors.length > 0) throw new Error(`content/ is invalid:\n${errors.join('\n')}`);
  return content;
}

/** Metro bundles an image only if a module requires it by a literal path. */
function renderLogoModule(firms: Firm[]): string {
  const entries = firms
    .filter((firm) => firm.logoAsset !== '')
    .map((firm) => `  '${firm.id}': require('../logos/${firm.logoAsset}'),\n`);
  return `export const logoSources: Record<string, number> = {\n${entries.join('')}};\n`;
}

const { paperLbos, ...content } = buildContent();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, value] of Object.entries({ ...content, 'paper-lbos': paperLbos })) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.json`, JSON.stringify(value));
}
writeFileSync(`${OUTPUT_DIRECTORY}/logos.ts`, renderLogoModule(content.firms));
console.log(`Built content version ${content.manifest.version} into ${OUTPUT_DIRECTORY}/`);
