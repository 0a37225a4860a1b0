import { type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Row } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ProgressRing } from '@/components/ProgressRing';
import { ScrollScreen } from '@/components/ScrollScreen';
import { listMissedQuestions, type QuizResponse } from '@/domain/deals/dealQuiz';
import { formatFigure } from '@/domain/deals/figure';
import { formatCount } from '@/domain/text/formatCount';
import { useRootNavigation } from '@/navigation/routes';

import { getResponseBadge } from './getResponseBadge';

interface QuizSummaryProps {
  header: ReactNode;
  codeName: string;
  responses: readonly QuizResponse[];
  onRetryMissed: () => void;
}

export function QuizSummary({
  header,
  codeName,
  responses,
  onRetryMissed,
}: QuizSummaryProps): ReactElement {
  const navigation = useRootNavigation();
  const missedCount = listMissedQuestions(responses).length;
  const correctCount = responses.length - missedCount;

  return (
    <ScrollScreen
      header={header}
      footer={
        <ButtonRow>
          {missedCount > 0 && (
            <Button variant="secondary" label="Retry missed" isFlexible onPress={onRetryMissed} />
          )}
          <Button label="Done" isFlexible onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <HeroCard>
        <Row>
          <HeroHeading
            label={codeName}
            title={`${correctCount} of ${responses.length} correct`}
            caption={
              missedCount === 0
                ? 'You know these cold.'
                : `${formatCount(missedCount, 'figure')} to go over`
            }
          />
          <ProgressRing count={correctCount} total={responses.length} />
        </Row>
      </HeroCard>
      <ListGroup>
        {responses.map((response) => (
          <ListItem
            key={response.question.key}
            title={response.question.label}
            status={getResponseBadge(response)}
            trailing={<AppText variant="rowTitle">{formatFigure(response.question)}</AppText>}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
