import { type ReactElement } from 'react';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useRootNavigation } from '@/navigation/routes';

/** The next step to show in place of study figures that are all zero. */
export function StartStreakRow(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListItem
        leading={<IconCircle icon="flame-outline" tone="warning" />}
        title="Start a streak"
        subtitle="Review a few flashcards today"
        onPress={() => navigation.navigate('Flashcards')}
      />
    </ListGroup>
  );
}
