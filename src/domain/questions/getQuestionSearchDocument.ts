import { type SearchDocument } from '@/domain/search/createSearch';

import { type Question } from './question';

export function getQuestionSearchDocument(question: Question): SearchDocument {
  const { prompt, modelAnswer, keyPoints, mistakes, followUp } = question;
  return {
    title: prompt,
    body: [modelAnswer, ...keyPoints, ...mistakes, followUp.prompt, followUp.answer].join(' '),
  };
}
