import { type ContactValues } from '@/domain/contacts/contact';
import { getCompanyKey } from '@/domain/firms/companyName';

import { getLabelKey } from './csvFields';

const DETAIL_KEYS = ['email', 'profile', 'phone', 'role'] as const;
/** Bounds the comparisons per row, so that a file of one repeated name is read in linear time. */
const MAX_COMPARISON_COUNT = 50;
/** Comparing only the last digits ignores the country code and the trunk prefix. */
const PHONE_DIGIT_COUNT = 9;

interface Identity extends Record<(typeof DETAIL_KEYS)[number], string> {
  name: string;
  company: string;
  /** Null for a stored contact. */
  rowNumber: number | null;
}

interface ContactIndex {
  addStoredContact: (contact: ContactValues) => void;
  /** Returns the same person if already indexed. Otherwise indexes `contact` and returns null. */
  findOrAddContact: (
    contact: ContactValues,
    rowNumber: number,
  ) => Pick<Identity, 'rowNumber'> | null;
}

function getIdentity(contact: ContactValues, rowNumber: number | null): Identity {
  return {
    rowNumber,
    name: getLabelKey(contact.name) || contact.name,
    company: getCompanyKey(contact.company),
    email: contact.email.includes('@') ? contact.email.toLowerCase() : '',
    profile: /linkedin\.com\/in\/([^/?#]+)/.exec(contact.linkedinUrl.toLowerCase())?.[1] ?? '',
    phone: contact.phone.replace(/\D/g, '').slice(-PHONE_DIGIT_COUNT),
    role: getLabelKey(contact.role),
  };
}

/** Lists keys that each identify one person. An email alone does not: a team can share an inbox. */
function listUniqueKeys({ name, company, email, profile, phone, role }: Identity): string[] {
  const keys = [profile && `profile:${profile}`, email && `email:${name}:${email}`].filter(Boolean);
  return keys.length > 0 ? keys : [`details:${name}:${company}:${phone}:${role}`];
}

function getGroupKey({ name, company }: Identity): string {
  return `${name}:${company}`;
}

function hasConflict(first: Identity, second: Identity): boolean {
  return DETAIL_KEYS.some((key) => first[key] && second[key] && first[key] !== second[key]);
}

/**
 * Two contacts are one person if they share a LinkedIn profile, a name and an email, or a name and
 * a firm with no conflicting email, profile, phone or role.
 */
export function createContactIndex(): ContactIndex {
  const identitiesByKey = new Map<string, Identity>();
  const groups = new Map<string, Identity[]>();

  function addIdentity(identity: Identity): void {
    for (const key of listUniqueKeys(identity)) identitiesByKey.set(key, identity);
    const groupKey = getGroupKey(identity);
    const group = groups.get(groupKey) ?? [];
    if (group.length < MAX_COMPARISON_COUNT) groups.set(groupKey, [...group, identity]);
  }

  function findMatchingIdentity(identity: Identity): Identity | undefined {
    for (const key of listUniqueKeys(identity)) {
      const match = identitiesByKey.get(key);
      if (match) return match;
    }
    return groups.get(getGroupKey(identity))?.find((other) => !hasConflict(identity, other));
  }

  return {
    addStoredContact: (contact) => addIdentity(getIdentity(contact, null)),
    findOrAddContact(contact, rowNumber) {
      const identity = getIdentity(contact, rowNumber);
      const match = findMatchingIdentity(identity);
      if (!match) addIdentity(identity);
      return match ?? null;
    },
  };
}
