import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { TagList } from '@/components/TagList';
import { type Question, QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';

/** A longer prompt in the display face would push the answer off a small screen. */
const MAX_DISPLAY_PROMPT_LENGTH = 120;

const DIFFICULTY_LABELS: Record<Question['difficulty'], string> = {
  core: 'Core',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

interface QuestionPromptProps {
  question: Question;
  isAnswerRevealed: boolean;
}

export function QuestionPrompt({ question, isAnswerRevealed }: QuestionPromptProps): ReactElement {
  const { prompt, category, difficulty } = question;
  const isCompact = isAnswerRevealed && prompt.length > MAX_DISPLAY_PROMPT_LENGTH;

  return (
    <Column gap="sm">
      <TagList tags={[QUESTION_CATEGORY_LABELS[category], DIFFICULTY_LABELS[difficulty]]} />
      <AppText role="heading" variant={isCompact ? 'rowTitle' : 'title'}>
        {prompt}
      </AppText>
    </Column>
  );
}
