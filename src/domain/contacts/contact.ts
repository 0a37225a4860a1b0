import { z } from 'zod';

import { getFirmEntryId, type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { createNameSchema, lineSchema, noteSchema } from '@/domain/text/textLimits';

import { buildEmailUrl, buildLinkedinUrl, buildPhoneUrl } from './contactUrls';

/** Optional text fields hold an empty string when they are not set. */
export const contactSchema = z.object({
  id: z.string(),
  name: createNameSchema('Enter a name.'),
  role: lineSchema,
  /** The employer's name. For a linked firm it is a copy, so it outlives the link. */
  company: lineSchema,
  pipelineEntryId: z.string().nullable(),
  firmId: z.string().nullable(),
  headhunterId: z.string().nullable(),
  email: lineSchema,
  phone: lineSchema,
  linkedinUrl: lineSchema,
  source: lineSchema,
  notes: noteSchema,
});
export type Contact = z.infer<typeof contactSchema>;
export type ContactValues = Omit<Contact, 'id'>;

/** The fields that say where a contact works. */
export type Employer = Pick<Contact, 'company' | 'pipelineEntryId' | 'firmId' | 'headhunterId'>;

export const NO_EMPLOYER: Employer = {
  company: '',
  pipelineEntryId: null,
  firmId: null,
  headhunterId: null,
};

export const EMPTY_CONTACT_VALUES: ContactValues = {
  ...NO_EMPLOYER,
  name: '',
  role: '',
  email: '',
  phone: '',
  linkedinUrl: '',
  source: '',
  notes: '',
};

/** Accepts an empty or unchanged value, so that an imported contact stays editable. */
function createAddressSchema(
  storedValue: string,
  buildUrl: (value: string) => string | null,
  message: string,
): z.ZodString {
  return lineSchema.refine(
    (value) => value === '' || value === storedValue || buildUrl(value) !== null,
    message,
  );
}

export function createContactFormSchema({
  email,
  phone,
  linkedinUrl,
}: ContactValues): z.ZodType<ContactValues, ContactValues> {
  return contactSchema.omit({ id: true }).extend({
    email: createAddressSchema(email, buildEmailUrl, 'Enter an address like name@firm.com.'),
    phone: createAddressSchema(phone, buildPhoneUrl, 'Enter a number like +1 212 555 0100.'),
    linkedinUrl: createAddressSchema(
      linkedinUrl,
      buildLinkedinUrl,
      'Enter a link like linkedin.com/in/name.',
    ),
  });
}

export function getEntryEmployer(
  entry: Pick<PipelineEntry, 'id' | 'firmId' | 'firmName'>,
): Employer {
  return {
    ...NO_EMPLOYER,
    company: entry.firmName,
    pipelineEntryId: entry.id,
    firmId: entry.firmId,
  };
}

/**
 * Returns the id of the pipeline entry that a contact belongs to. A contact at a directory firm
 * belongs to that firm's entry whenever one exists, even if the contact was added first.
 */
export function getEmployerEntryId({
  pipelineEntryId,
  firmId,
}: Pick<Employer, 'pipelineEntryId' | 'firmId'>): string | null {
  return pipelineEntryId ?? (firmId === null ? null : getFirmEntryId(firmId));
}
