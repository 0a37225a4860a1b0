import { type ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
