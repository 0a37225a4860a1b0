import { type SearchDocument } from '@/domain/search/createSearch';

import { type Question } from './question';

/** A locked question is searchable by its prompt alone, so a match never discloses its answer. */
export function getQuestionSearchDocument(question: Question, isUnlocked: boolean): SearchDocument {
  const { prompt, modelAnswer, keyPoints, mistakes, followUp } = question;
  if (!isUnlocked) return { title: prompt, body: '' };
  return {
    title: prompt,
    body: [modelAnswer, ...keyPoints, ...mistakes, followUp.prompt, followUp.answer].join(' '),
  };
}
