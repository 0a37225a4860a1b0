import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { type BadgeProps } from '@/components/Badge';
import { Column } from '@/components/Layout';
import { ListItem } from '@/components/ListItem';
import { ProgressRow } from '@/components/ProgressRow';
import { useCurrentTime } from '@/contexts/ClockContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import { countCheckedDeliverables, isCaseStarted } from '@/domain/cases/caseProgress';
import { getTimerState, type TimerState } from '@/domain/cases/caseTimer';
import { joinDetails } from '@/domain/text/joinDetails';
import { type CaseStatus } from '@/hooks/useCases';
import { useRootNavigation } from '@/navigation/routes';

import { formatTimeLimit } from '../common/formatTimeLimit';

function getStatusBadge({ status }: TimerState, isComplete: boolean): BadgeProps | undefined {
  if (status === 'running') return { label: 'Timer running', tone: 'info', icon: 'timer-outline' };
  if (isComplete) return { label: 'Done', tone: 'success', icon: 'checkmark' };
  if (status === 'paused') return { label: 'Paused', icon: 'pause' };
  if (status === 'expired') return { label: "Time's up", tone: 'warning', icon: 'timer-outline' };
  return undefined;
}

export function CaseRow({ caseStudy, progress }: CaseStatus): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const timer = getTimerState(progress, caseStudy.timeLimitSec, useCurrentTime());
  const { id, title, industry, summary, deliverables } = caseStudy;
  const checkedCount = countCheckedDeliverables(progress, deliverables);
  const isComplete = checkedCount === deliverables.length;
  const isLocked = !canAccess(caseStudy);

  return (
    <ListItem
      title={title}
      description={summary}
      subtitle={joinDetails(industry, formatTimeLimit(caseStudy), isLocked && 'Premium')}
      status={getStatusBadge(timer, isComplete)}
      trailingIcon={isLocked ? 'lock-closed' : 'chevron-forward'}
      onPress={() => navigation.navigate('Case', { caseId: id })}
    >
      <Column gap="sm">
        <AppText variant="small">{summary}</AppText>
        {isCaseStarted(progress) && (
          <ProgressRow
            label="Deliverables done"
            progress={checkedCount / deliverables.length}
            tone={isComplete ? 'success' : 'neutral'}
            caption={`${checkedCount} of ${deliverables.length} done`}
          />
        )}
      </Column>
    </ListItem>
  );
}
