import { createContactIndex } from './createContactIndex';
import { createEmployerMatcher } from './createEmployerMatcher';
import { type ParsedContacts } from './parseContactsCsv';
import { createPreviewRow, type ImportContext, type PreviewRow } from './previewRow';

function describeDuplicate(rowNumber: number | null): string {
  return rowNumber === null ? 'Already in your contacts.' : `Same person as row ${rowNumber}.`;
}

/** Links each contact to its employer and marks the duplicates. */
export function previewContacts(
  { contacts, isLinkedinFile }: ParsedContacts,
  context: ImportContext,
): PreviewRow[] {
  const matchEmployer = createEmployerMatcher(context);
  const { addStoredContact, findOrAddContact } = createContactIndex();
  for (const contact of context.contacts) {
    addStoredContact({ ...contact, ...matchEmployer(contact.company) });
  }

  return contacts.map(({ rowNumber, ...values }) => {
    const contact = { ...values, ...matchEmployer(values.company) };
    const original = findOrAddContact(contact, rowNumber);
    return createPreviewRow({
      rowNumber,
      contact,
      title: contact.name,
      status: original ? 'duplicate' : 'new',
      message: original ? describeDuplicate(original.rowNumber) : undefined,
      isPreselected: !original && (!isLinkedinFile || contact.firmId !== null),
    });
  });
}
