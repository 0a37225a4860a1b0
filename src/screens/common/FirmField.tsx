import { type ReactElement, useState } from 'react';

import { Field } from '@/components/Field';
import { FirmLogo } from '@/components/FirmLogo';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { type Employer, NO_EMPLOYER } from '@/domain/contacts/contact';
import { type EmployerOption, isLinkedEmployer } from '@/domain/contacts/employerOptions';
import { type SearchDocument } from '@/domain/search/createSearch';
import { useSearch } from '@/hooks/useSearch';

const MAX_SUGGESTION_COUNT = 4;
const LOGO_SIZE = 36;

interface FirmFieldProps extends Pick<TextFieldProps, 'error' | 'autoFocus' | 'ref'> {
  options: readonly EmployerOption[];
  value: Employer;
  onChange: (value: Employer) => void;
}

function getOptionDocument(option: EmployerOption): SearchDocument {
  return { title: option.names.join(' ') };
}

/** Takes a firm's name as text, and suggests matching `options` to link instead. */
export function FirmField({
  options,
  value,
  onChange,
  ...inputProps
}: FirmFieldProps): ReactElement {
  const [hasTyped, setHasTyped] = useState(false);
  const query = hasTyped ? value.company.trim() : '';
  const matches = useSearch(options, getOptionDocument, query);
  const suggestions = query === '' ? [] : matches.slice(0, MAX_SUGGESTION_COUNT);

  function handleChangeText(company: string): void {
    setHasTyped(true);
    onChange({ ...NO_EMPLOYER, company });
  }

  if (isLinkedEmployer(value)) {
    return (
      <Field label="Firm" error={inputProps.error}>
        <ListGroup>
          <ListItem
            title={value.company}
            leading={<FirmLogo name={value.company} firmId={value.firmId} />}
            trailing={
              <IconButton
                variant="plain"
                icon="close-circle"
                label="Change firm"
                onPress={() => onChange(NO_EMPLOYER)}
              />
            }
          />
        </ListGroup>
      </Field>
    );
  }

  return (
    <Column gap="sm">
      <TextField
        {...inputProps}
        label="Firm"
        placeholder="Search, or type any name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        hint={
          query !== '' && suggestions.length === 0
            ? 'Not in the directory. It will be saved as you typed it.'
            : undefined
        }
        value={value.company}
        onChangeText={handleChangeText}
      />
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.map(({ id, caption, employer }) => (
            <ListItem
              key={id}
              title={employer.company}
              subtitle={caption}
              leading={
                <FirmLogo name={employer.company} firmId={employer.firmId} size={LOGO_SIZE} />
              }
              trailingIcon="add"
              onPress={() => onChange(employer)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
