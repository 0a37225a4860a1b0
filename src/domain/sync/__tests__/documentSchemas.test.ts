import { EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';

import { documentSchemas } from '../documentSchemas';

const CONTACT = { ...EMPTY_CONTACT_VALUES, id: 'sam', name: 'Sam', updatedAt: 100, deleted: false };

describe.each([
  { field: 'name', maxLength: 80 },
  { field: 'role', maxLength: 300 },
  { field: 'notes', maxLength: 20_000 },
])('the $field of a contact', ({ field, maxLength }) => {
  function isValidLength(length: number) {
    const text = '📈'.padEnd(length, 'x');
    return documentSchemas.contact.safeEncode({ ...CONTACT, [field]: text }).success;
  }

  it(`accepts ${maxLength} UTF-16 code units`, () => {
    expect(isValidLength(maxLength)).toBe(true);
  });

  it('rejects one more, as firestore.rules does', () => {
    expect(isValidLength(maxLength + 1)).toBe(false);
  });
});
