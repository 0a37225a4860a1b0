import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MarkdownText } from '@/components/MarkdownText';
import { type Question } from '@/domain/questions/question';

export function FollowUpCard({ followUp }: Pick<Question, 'followUp'>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Card title="Likely follow-up">
      <AppText variant="rowTitle">{followUp.prompt}</AppText>
      {isRevealed ? (
        <MarkdownText variant="small">{followUp.answer}</MarkdownText>
      ) : (
        <Button
          variant="secondary"
          label="Reveal follow-up answer"
          onPress={() => setIsRevealed(true)}
        />
      )}
    </Card>
  );
}
