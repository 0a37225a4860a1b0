import { type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useQuestionStatuses, useUpdateQuestionProgress } from '@/hooks/useQuestions';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement | null {
  const getStatus = useQuestionStatuses();
  const updateProgress = useUpdateQuestionProgress();
  if (!getStatus) return null;

  const { bookmarked } = getStatus(questionId);
  return (
    <IconButton
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      label={bookmarked ? 'Remove bookmark' : 'Add bookmark'}
      onPress={() => updateProgress({ id: questionId, bookmarked: !bookmarked })}
    />
  );
}
