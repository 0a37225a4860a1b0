import { createCompanyMatcher } from '@/domain/firms/companyName';
import { type Firm, FIRM_CATEGORY_LABELS } from '@/domain/firms/firm';
import { type Headhunter } from '@/domain/firms/headhunter';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { joinDetails } from '@/domain/text/joinDetails';

import { type Employer, getEntryEmployer, NO_EMPLOYER } from './contact';

/** An organization that a contact or a pipeline entry can link to. */
export interface EmployerOption {
  id: string;
  /** The name and its aliases. */
  names: string[];
  caption: string;
  employer: Employer;
}

export function toFirmOption(firm: Firm): EmployerOption {
  return {
    id: `firm:${firm.id}`,
    names: [firm.name, ...firm.aliases],
    caption: joinDetails(FIRM_CATEGORY_LABELS[firm.category], firm.hqCity),
    employer: { ...NO_EMPLOYER, company: firm.name, firmId: firm.id },
  };
}

export function toHeadhunterOption({ id, name, aliases }: Headhunter): EmployerOption {
  return {
    id: `headhunter:${id}`,
    names: [name, ...aliases],
    caption: 'Headhunter',
    employer: { ...NO_EMPLOYER, company: name, headhunterId: id },
  };
}

export function toEntryOption(
  entry: Pick<PipelineEntry, 'id' | 'firmId' | 'firmName'>,
): EmployerOption {
  return {
    id: `entry:${entry.id}`,
    names: [entry.firmName],
    caption: 'In your pipeline',
    employer: getEntryEmployer(entry),
  };
}

export function isLinkedEmployer({ firmId, pipelineEntryId, headhunterId }: Employer): boolean {
  return (firmId ?? pipelineEntryId ?? headhunterId) !== null;
}

/** Links a name that was typed in full to the one option that has it, as if it had been tapped. */
export function resolveEmployer(employer: Employer, options: readonly EmployerOption[]): Employer {
  if (isLinkedEmployer(employer) || employer.company === '') return employer;
  const matchOption = createCompanyMatcher(options, (option) => option.names);
  return matchOption(employer.company)?.employer ?? employer;
}
