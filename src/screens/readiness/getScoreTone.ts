import { type Tone } from '@/theme/colors';

const MIN_WARNING_SCORE = 40;
const MIN_SUCCESS_SCORE = 70;

export function getScoreTone(score: number): Tone {
  if (score >= MIN_SUCCESS_SCORE) return 'success';
  return score >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}
