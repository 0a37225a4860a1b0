import { type ReactElement } from 'react';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ProgressRow } from '@/components/ProgressRow';
import { useCanAccess } from '@/contexts/PremiumContext';
import { countSolvedLbos, findNextLbo, type LboProgress } from '@/domain/lbo/attempts/lboProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/navigation/routes';

import { formatTimeLimit } from '../common/formatTimeLimit';

export function NextLboCard({
  progressList,
}: {
  progressList: readonly LboProgress[];
}): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const nextProgress = findNextLbo(progressList.filter(({ paperLbo }) => canAccess(paperLbo)));
  const solvedCount = countSolvedLbos(progressList);
  const progressRow = solvedCount > 0 && (
    <ProgressRow
      label="Paper LBOs solved"
      progress={solvedCount / progressList.length}
      caption={`${solvedCount} of ${progressList.length} solved`}
    />
  );

  if (!nextProgress) {
    return (
      <HeroCard>
        <Row>
          <HeroHeading
            label="Stay sharp"
            title={solvedCount === progressList.length ? 'All solved' : 'Free prompts solved'}
            caption="Open one again and choose new numbers."
          />
        </Row>
        {progressRow}
      </HeroCard>
    );
  }

  const { paperLbo, runningAttempt } = nextProgress;
  const label = runningAttempt ? 'Timer running' : 'Up next';

  function handlePress(): void {
    if (runningAttempt) navigation.navigate('LboAttempt', { attemptId: runningAttempt.id });
    else navigation.navigate('PaperLbo', { lboId: paperLbo.id });
  }

  return (
    <HeroCard action={{ label: `${label}, ${paperLbo.title}`, onPress: handlePress }}>
      <Row>
        <HeroHeading
          label={label}
          title={paperLbo.title}
          caption={joinDetails(paperLbo.kind, formatTimeLimit(paperLbo))}
        />
        <Icon name="arrow-forward-circle" size={52} />
      </Row>
      {progressRow}
    </HeroCard>
  );
}
