import { type Question } from '@/domain/questions/question';

export function buildQuestion(fields: Partial<Question> = {}): Question {
  return {
    id: 'question',
    track: 'pe',
    category: 'markets',
    prompt: 'Prompt',
    modelAnswer: 'Answer',
    keyPoints: ['First', 'Second', 'Third'],
    mistakes: ['Rambling', 'Guessing'],
    followUp: { prompt: 'Why', answer: 'Because' },
    difficulty: 'core',
    free: true,
    ...fields,
  };
}
