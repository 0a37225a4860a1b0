import { type ReactElement } from 'react';

import { useDeleteEntry, useEntrySnapshot, useUpdateEntry } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { EntryForm } from './EntryForm';
import { FormTextField } from '../common/FormTextField';
import { RecordFallback } from '../common/RecordFallback';
import { FirmHeading } from '../firms/FirmHeading';

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>): ReactElement {
  const entry = useEntrySnapshot(route.params.entryId);
  const updateEntry = useUpdateEntry();
  const deleteEntry = useDeleteEntry();
  if (!entry) return <RecordFallback name="pipeline entry" isLoading={entry === undefined} />;

  return (
    <EntryForm
      title="Edit entry"
      initialValues={entry}
      shouldFocusNotes={route.params.focus === 'notes'}
      renderFirmField={({ control }) =>
        entry.firmId === null ? (
          <FormTextField
            control={control}
            name="firmName"
            label="Firm"
            autoCapitalize="words"
            returnKeyType="done"
          />
        ) : (
          <FirmHeading name={entry.firmName} firmId={entry.firmId} caption="From the directory" />
        )
      }
      onSave={(values) => updateEntry({ original: entry, values })}
      deletion={{
        label: 'Delete entry',
        title: `Delete ${entry.firmName}?`,
        message:
          'Its notes, interviews and debriefs will be deleted. Your contacts there and their outreach stay.',
        recordId: entry.id,
        deleteRecord: deleteEntry,
      }}
    />
  );
}
