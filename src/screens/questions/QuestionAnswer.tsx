import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Checklist } from '@/components/Checklist';
import { EmptyState } from '@/components/EmptyState';
import { MarkdownText } from '@/components/MarkdownText';
import { Section } from '@/components/Section';
import { toggleItem } from '@/domain/collections/collections';
import { hasExampleAnswer, type Question } from '@/domain/questions/question';
import { formatCount } from '@/domain/text/formatCount';

import { FollowUpCard } from './FollowUpCard';

interface QuestionAnswerProps {
  question: Question;
  /** While false, an instruction replaces the answer. */
  isRevealed: boolean;
  checkedIndexes: readonly number[];
  onChangeCheckedIndexes: (indexes: number[]) => void;
}

export function QuestionAnswer({
  question,
  isRevealed,
  checkedIndexes,
  onChangeCheckedIndexes,
}: QuestionAnswerProps): ReactElement {
  const { modelAnswer, keyPoints, mistakes, followUp } = question;

  if (!isRevealed) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        message={`Answer it aloud first. A strong answer hits ${formatCount(keyPoints.length, 'key point')}.`}
      />
    );
  }

  return (
    <>
      <Section variant="label" title="Model answer">
        {hasExampleAnswer(question) && (
          <Banner
            tone="info"
            icon="bulb-outline"
            title="An example to adapt"
            message="Any people and deals are fictional. Keep the structure and use your own experience."
          />
        )}
        <MarkdownText>{modelAnswer}</MarkdownText>
      </Section>
      <Checklist
        title="Key points you hit"
        items={keyPoints}
        checkedIndexes={checkedIndexes}
        onToggle={(index) => onChangeCheckedIndexes(toggleItem(checkedIndexes, index))}
      />
      <Card title="Common mistakes">
        <BulletList items={mistakes} icon="close-circle" color="danger" />
      </Card>
      <FollowUpCard followUp={followUp} />
    </>
  );
}
