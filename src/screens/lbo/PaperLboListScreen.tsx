import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { useCanAccess } from '@/contexts/PremiumContext';
import { formatTimer } from '@/domain/dates/formatDuration';
import { type LboProgress } from '@/domain/lbo/attempts/lboProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { useLboAttempts, useLboProgress } from '@/hooks/useLboAttempts';
import { useRootNavigation } from '@/navigation/routes';

import { AttemptHistory } from './AttemptHistory';
import { getAttemptBadge } from './lboLabels';
import { NextLboCard } from './NextLboCard';
import { formatTimeLimit } from '../common/formatTimeLimit';
import { ScreenHeader } from '../common/ScreenHeader';

function PaperLboRow({ progress }: { progress: LboProgress }): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const { paperLbo, attempts, bestTimeSec } = progress;
  const isLocked = !canAccess(paperLbo);
  const lastAttempt = attempts.at(-1);

  return (
    <ListItem
      title={paperLbo.title}
      subtitle={joinDetails(
        paperLbo.kind,
        formatTimeLimit(paperLbo),
        bestTimeSec !== null && `Best\u00A0${formatTimer(bestTimeSec)}`,
        isLocked && 'Premium',
      )}
      status={lastAttempt && getAttemptBadge(lastAttempt)}
      trailingIcon={isLocked ? 'lock-closed' : undefined}
      onPress={() => navigation.navigate('PaperLbo', { lboId: paperLbo.id })}
    />
  );
}

export function PaperLboListScreen(): ReactElement | null {
  const progressList = useLboProgress();
  const attempts = useLboAttempts();
  if (!progressList || !attempts) return null;

  return (
    <ScrollScreen header={<ScreenHeader title="Paper LBOs" />}>
      <NextLboCard progressList={progressList} />
      <Section title="Easiest to hardest">
        <ListGroup>
          {progressList.map((progress) => (
            <PaperLboRow key={progress.paperLbo.id} progress={progress} />
          ))}
        </ListGroup>
      </Section>
      <AttemptHistory attempts={attempts} hasPromptTitles />
    </ScrollScreen>
  );
}
