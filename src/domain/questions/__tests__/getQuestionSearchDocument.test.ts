import { restrictSearchDocument } from '@/domain/premium/restrictSearchDocument';
import { buildQuestion } from '@tests/support/buildQuestion';

import { getQuestionSearchDocument } from '../getQuestionSearchDocument';

it('includes all the text of an unlocked question', () => {
  expect(restrictSearchDocument(getQuestionSearchDocument(buildQuestion()), true)).toEqual({
    title: 'Prompt',
    body: 'Answer First Second Third Rambling Guessing Why Because',
  });
});

it('includes only the prompt of a locked question', () => {
  expect(restrictSearchDocument(getQuestionSearchDocument(buildQuestion()), false)).toEqual({
    title: 'Prompt',
    body: '',
  });
});
