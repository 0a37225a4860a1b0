import { type Content } from '@/domain/content/content';
import { createFirmMatcher } from '@/domain/firms/createFirmMatcher';
import { type GatedContent } from '@/domain/premium/canAccessContent';
import { QUESTION_CATEGORIES, TRACKS } from '@/domain/questions/question';

import { countWords } from './countWords';

function checkRange(name: string, value: number, minimum: number, maximum = Infinity): string[] {
  if (value < minimum) return [`${name} must be at least ${minimum}, received ${value}`];
  return value > maximum ? [`${name} must be at most ${maximum}, received ${value}`] : [];
}

function countFreeItems(items: GatedContent[]): number {
  return items.filter((item) => item.free).length;
}

function checkCounts(content: Content): string[] {
  return [
    ...checkRange('question count', content.questions.length, 320),
    ...checkRange('card count', content.cards.length, 180),
    ...checkRange('module count', content.modules.length, 8),
    ...checkRange('lesson count', content.lessons.length, 37),
    ...checkRange('case count', content.cases.length, 7),
    ...checkRange('paper LBO count', content.paperLbos.length, 10),
    ...checkRange('firm count', content.firms.length, 400),
    ...checkRange('headhunter count', content.headhunters.length, 14),
  ];
}

function checkFreeTier({ questions, paperLbos, cases }: Content): string[] {
  return [
    ...TRACKS.flatMap((track) => {
      const freeCount = countFreeItems(questions.filter((question) => question.track === track));
      return checkRange(`free question count of track ${track}`, freeCount, 30, 30);
    }),
    ...QUESTION_CATEGORIES.flatMap((category) => {
      const freeCount = countFreeItems(
        questions.filter((question) => question.category === category),
      );
      return checkRange(`free question count of category ${category}`, freeCount, 1);
    }),
    ...checkRange('free paper LBO count', countFreeItems(paperLbos), 2, 2),
    ...checkRange('free case count', countFreeItems(cases), 1, 1),
  ];
}

function checkWritingStandard({ questions, lessons }: Content): string[] {
  const advancedCount = questions.filter(({ difficulty }) => difficulty === 'advanced').length;
  return [
    ...checkRange('advanced question count', advancedCount, questions.length / 4),
    ...questions.flatMap(({ id, modelAnswer }) =>
      checkRange(`word count of ${id}`, countWords(modelAnswer), 110, 220),
    ),
    ...lessons.flatMap(({ id, body }) =>
      checkRange(`word count of ${id}`, countWords(body), 600, 1100),
    ),
  ];
}

function checkFirmNames({ firms }: Content): string[] {
  const matchFirm = createFirmMatcher(firms);
  return firms.flatMap((firm) =>
    [firm.name, ...firm.aliases]
      .filter((name) => matchFirm(name) !== firm)
      .map((name) => `name or alias "${name}" of ${firm.id} also matches another firm`),
  );
}

/** Lists each departure from the advertised counts, the free tier and the writing standard. */
export function listEditorialErrors(content: Content): string[] {
  return [checkCounts, checkFreeTier, checkWritingStandard, checkFirmNames].flatMap((check) =>
    check(content),
  );
}
