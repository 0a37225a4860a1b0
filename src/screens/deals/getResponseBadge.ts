import { type BadgeProps } from '@/components/Badge';
import { type QuizResponse } from '@/domain/deals/dealQuiz';
import { formatFigure } from '@/domain/deals/figure';

export function getResponseBadge({ question, answer, isCorrect }: QuizResponse): BadgeProps {
  if (answer === null) return { tone: 'warning', icon: 'eye-outline', label: 'Revealed' };
  const answerText = formatFigure({ value: answer, unit: question.unit });
  return isCorrect
    ? { tone: 'success', icon: 'checkmark', label: `Correct: you said ${answerText}` }
    : { tone: 'danger', icon: 'close', label: `Missed: you said ${answerText}` };
}
