import { type ReactElement } from 'react';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useRootNavigation } from '@/navigation/routes';

export function RatingInvitation(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListItem
        leading={<IconCircle icon="pulse-outline" />}
        title="Find your weak spots"
        subtitle="Rate your answers in a mock interview to see where you stand."
        onPress={() => navigation.navigate('MockSetup')}
      />
    </ListGroup>
  );
}
