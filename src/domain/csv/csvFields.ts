import { tokenizeText } from '@/domain/search/tokenizeText';

export const IMPORT_KINDS = ['contacts', 'pipeline'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_KINDS = ['pipeline', 'contacts', 'outreach'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const IMPORT_FIELDS = {
  contacts: [
    'name',
    'firstName',
    'lastName',
    'company',
    'role',
    'email',
    'phone',
    'linkedinUrl',
    'source',
    'notes',
  ],
  pipeline: ['firmName', 'stage', 'followUp', 'headhunter', 'notes'],
} as const;
export type CsvField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The fields that name a record. A file needs a column for one of them. */
export const NAME_FIELDS: readonly CsvField[] = ['name', 'firstName', 'lastName', 'firmName'];

/** The name of each field in the preview, and its header in an exported file. */
export const FIELD_LABELS: Record<CsvField, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Firm',
  role: 'Role',
  email: 'Email',
  phone: 'Phone',
  linkedinUrl: 'LinkedIn',
  source: 'Source',
  notes: 'Notes',
  firmName: 'Firm',
  stage: 'Stage',
  followUp: 'Follow-up',
  headhunter: 'Headhunter',
};

const FIRM_HEADER_KEYS = [
  'firm',
  'firmname',
  'pefirm',
  'company',
  'companyname',
  'fund',
  'fundname',
  'pefund',
  'employer',
  'organization',
  'organisation',
  'organizationname',
  'sponsor',
];

/** The headers that map to each field, as `getLabelKey` returns them. An earlier key is preferred. */
export const HEADER_KEYS: Record<CsvField, readonly string[]> = {
  name: ['fullname', 'contactname', 'name', 'contact', 'person'],
  firstName: ['firstname', 'givenname', 'forename', 'first'],
  lastName: ['lastname', 'familyname', 'surname', 'last'],
  company: FIRM_HEADER_KEYS,
  role: ['role', 'jobtitle', 'position', 'title'],
  email: ['email', 'emailaddress', 'workemail', 'contactemail', 'mail'],
  phone: ['phone', 'phonenumber', 'mobile', 'mobilephone', 'cell', 'cellphone', 'telephone', 'tel'],
  linkedinUrl: ['linkedin', 'linkedinurl', 'linkedinprofile', 'profileurl', 'url'],
  source: ['source', 'howwemet', 'referredby', 'introducedby', 'connection', 'relationship'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
  firmName: [...FIRM_HEADER_KEYS, 'name'],
  stage: ['stage', 'currentstage', 'processstage', 'status', 'currentstatus', 'round'],
  followUp: [
    'followup',
    'nextfollowup',
    'followupdate',
    'nextfollowupdate',
    'followupby',
    'reminder',
  ],
  headhunter: ['headhunter', 'searchfirm', 'recruiter', 'hh'],
};

/** Reduces a header or a stage name to a key that ignores case, spacing and punctuation. */
export function getLabelKey(label: string): string {
  return tokenizeText(label).join('');
}
