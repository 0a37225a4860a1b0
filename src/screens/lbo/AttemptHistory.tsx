import { type ReactElement } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { ExpandableListGroup } from '@/components/ExpandableListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatDateTime } from '@/domain/dates/formatDate';
import { formatTimer } from '@/domain/dates/formatDuration';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/navigation/routes';

import { getAttemptBadge } from './lboLabels';

interface AttemptHistoryProps {
  /** Oldest first. The latest is shown at the top. */
  attempts: readonly LboAttempt[];
  /** Titles each row with its prompt instead of its date. */
  hasPromptTitles?: boolean;
}

export function AttemptHistory({
  attempts,
  hasPromptTitles = false,
}: AttemptHistoryProps): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentTime();

  function renderRow(attempt: LboAttempt): ReactElement {
    const { id, problem, startedAt, finishedAt, durationSec, isVariant, selfGrade } = attempt;
    const date = formatDateTime(startedAt, now);
    const badge = getAttemptBadge(attempt);
    return (
      <ListItem
        key={id}
        title={hasPromptTitles ? problem.title : date}
        subtitle={joinDetails(
          hasPromptTitles && date,
          isVariant && 'New numbers',
          selfGrade !== null && `Graded ${selfGrade}/5`,
        )}
        status={{
          ...badge,
          label: joinDetails(badge.label, finishedAt !== null && formatTimer(durationSec)),
        }}
        onPress={() => navigation.navigate('LboAttempt', { attemptId: id })}
      />
    );
  }

  return (
    <Section title="Your attempts">
      {attempts.length === 0 ? (
        <EmptyCard icon="time-outline" message="Each attempt is kept here with its solution." />
      ) : (
        <ExpandableListGroup>{attempts.map(renderRow).reverse()}</ExpandableListGroup>
      )}
    </Section>
  );
}
