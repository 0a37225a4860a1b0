import { type ReactElement } from 'react';

import { useSingleFlight } from '@/components/hooks/useSingleFlight';
import { Row } from '@/components/Layout';
import { ToneButton } from '@/components/ToneButton';
import { useToday } from '@/contexts/ClockContext';
import { type CardState, createCardState, type Grade, GRADES } from '@/domain/flashcards/cardState';
import { scheduleCard } from '@/domain/flashcards/scheduleCard';
import { formatCount } from '@/domain/text/formatCount';
import { type Tone } from '@/theme/colors';

const GRADE_BUTTONS: Record<Grade, { label: string; tone: Tone }> = {
  again: { label: 'Again', tone: 'danger' },
  hard: { label: 'Hard', tone: 'warning' },
  good: { label: 'Good', tone: 'success' },
  easy: { label: 'Easy', tone: 'info' },
};

interface GradeButtonsProps {
  /** Undefined for a new card. */
  state: CardState | undefined;
  onGrade: (grade: Grade) => Promise<void>;
}

export function GradeButtons({ state, onGrade }: GradeButtonsProps): ReactElement {
  const today = useToday();
  const handleGrade = useSingleFlight(onGrade);

  return (
    <Row gap="sm" align="stretch">
      {GRADES.map((grade) => {
        const { intervalDays } = scheduleCard(state ?? createCardState(today), grade, today);
        return (
          <ToneButton
            key={grade}
            {...GRADE_BUTTONS[grade]}
            caption={formatCount(intervalDays, 'day')}
            onPress={() => handleGrade(grade)}
          />
        );
      })}
    </Row>
  );
}
