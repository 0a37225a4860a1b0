import { format } from 'date-fns/format';
import { type ReactElement } from 'react';

import { type Bar, BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { EmptyCard } from '@/components/EmptyCard';
import { Section } from '@/components/Section';
import { useToday } from '@/contexts/ClockContext';
import { sumBy } from '@/domain/collections/collections';
import { getDayStart } from '@/domain/dates/calendarDay';
import { forecastDueCards } from '@/domain/readiness/forecastDueCards';
import { formatCount } from '@/domain/text/formatCount';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

export function CardForecast(): ReactElement | null {
  const navigation = useRootNavigation();
  const today = useToday();
  const status = useFlashcardStatus();
  if (!status) return null;

  const bars = forecastDueCards(status.schedules, today).map(({ day, cardCount }): Bar => ({
    value: cardCount,
    valueText: String(cardCount),
    label: day === today ? 'Today' : format(getDayStart(day), 'EEE'),
    tone: 'neutral',
  }));
  const dueCount = sumBy(bars, (bar) => bar.value);

  return (
    <Section
      title="Flashcards"
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    >
      {dueCount === 0 ? (
        <EmptyCard
          icon="albums-outline"
          message="Nothing is due this week. Cards you review will show here as they come back."
        />
      ) : (
        <Card title="Due in 7 days" caption={formatCount(dueCount, 'card')}>
          <BarChart
            bars={bars}
            description={bars.map((bar) => `${bar.label} ${bar.value}`).join(', ')}
          />
        </Card>
      )}
    </Section>
  );
}
