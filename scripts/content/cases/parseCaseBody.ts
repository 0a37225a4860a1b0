import { type CaseStudy } from '@/domain/cases/caseStudy';

type CaseBody = Pick<CaseStudy, 'scenario' | 'deliverables' | 'strongAnswer' | 'mistakes'>;

const LIST_MARKER = '- ';

/** Splits `body` at its four level-1 headings. Each list item is a single line. */
export function parseCaseBody(path: string, body: string): CaseBody {
  return {
    scenario: getSection(path, body, 'Scenario'),
    deliverables: parseList(path, getSection(path, body, 'Deliverables')),
    strongAnswer: parseList(path, getSection(path, body, 'Strong answer')),
    mistakes: parseList(path, getSection(path, body, 'Mistakes')),
  };
}

function getSection(path: string, body: string, heading: string): string {
  const section = body.split(/^# /m).find((text) => text.startsWith(`${heading}\n`));
  if (section === undefined) throw new Error(`${path} has no "# ${heading}" section`);
  return section.slice(heading.length).trim();
}

function parseList(path: string, section: string): string[] {
  return section.split('\n').map((line) => {
    if (!line.startsWith(LIST_MARKER)) {
      throw new Error(`${path} has a line that is not a list item: "${line}"`);
    }
    return line.slice(LIST_MARKER.length);
  });
}
