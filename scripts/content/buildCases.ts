import { type CaseStudy } from '@/domain/cases/caseStudy';

import { buildCase } from './cases/buildCase';
import { caseFrontMatterSchema } from './cases/caseFrontMatter';
import { listMarkdownFiles, readMarkdownFile } from './readContentFile';

/** Returns the cases in file name order. */
export function buildCases(): CaseStudy[] {
  return listMarkdownFiles('content/cases').map((path) => {
    const { frontMatter, body } = readMarkdownFile(path, caseFrontMatterSchema);
    return buildCase(path, frontMatter, body);
  });
}
