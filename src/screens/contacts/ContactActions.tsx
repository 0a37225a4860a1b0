import { type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { type Contact } from '@/domain/contacts/contact';
import { buildEmailUrl, buildLinkedinUrl, buildPhoneUrl } from '@/domain/contacts/contactUrls';
import { useExternalLinks } from '@/hooks/useExternalLinks';

export function ContactActions({ contact }: { contact: Contact }): ReactElement | null {
  const { openInApp, openWebPage } = useExternalLinks();
  const emailUrl = buildEmailUrl(contact.email);
  const phoneUrl = buildPhoneUrl(contact.phone);
  const linkedinUrl = buildLinkedinUrl(contact.linkedinUrl);
  if (!emailUrl && !phoneUrl && !linkedinUrl) return null;

  return (
    <Row gap="sm" isWrapping>
      {emailUrl && (
        <Chip
          icon="mail-outline"
          label="Email"
          onPress={() => openInApp(emailUrl, 'your mail app')}
        />
      )}
      {phoneUrl && (
        <Chip
          icon="call-outline"
          label="Call"
          onPress={() => openInApp(phoneUrl, 'the phone app')}
        />
      )}
      {linkedinUrl && (
        <Chip icon="logo-linkedin" label="LinkedIn" onPress={() => openWebPage(linkedinUrl)} />
      )}
    </Row>
  );
}
