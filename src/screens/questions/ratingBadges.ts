import { type Rating } from '@/domain/questions/questionProgress';
import { type Tone } from '@/theme/colors';

export const RATING_BADGES: Record<Rating, { label: string; tone: Tone }> = {
  weak: { label: 'Weak', tone: 'danger' },
  ok: { label: 'OK', tone: 'warning' },
  strong: { label: 'Strong', tone: 'success' },
};
