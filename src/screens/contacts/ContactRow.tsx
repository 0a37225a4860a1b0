import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { type BadgeProps } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { type Contact } from '@/domain/contacts/contact';
import { useRootNavigation } from '@/navigation/routes';

interface ContactRowProps {
  contact: Pick<Contact, 'id' | 'name'>;
  subtitle: string;
  value?: string;
  status?: BadgeProps;
  /** What the contact last said. */
  excerpt?: string;
}

export function ContactRow({ contact, excerpt, ...itemProps }: ContactRowProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListItem
      {...itemProps}
      title={contact.name}
      description={excerpt}
      maxLineCount={2}
      trailingIcon={itemProps.value === undefined ? 'chevron-forward' : null}
      leading={<Avatar name={contact.name} />}
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
    >
      {Boolean(excerpt) && (
        <AppText variant="small" numberOfLines={3}>
          {excerpt}
        </AppText>
      )}
    </ListItem>
  );
}
