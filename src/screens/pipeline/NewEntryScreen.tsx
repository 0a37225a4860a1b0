import { type ReactElement } from 'react';

import { EMPTY_ENTRY_VALUES } from '@/domain/pipeline/pipelineEntry';
import { useAddEntry } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { EntryForm } from './EntryForm';
import { NewEntryFirmField } from './NewEntryFirmField';

export function NewEntryScreen({ navigation }: ScreenProps<'NewEntry'>): ReactElement {
  return (
    <EntryForm
      title="Add firm"
      initialValues={EMPTY_ENTRY_VALUES}
      renderFirmField={(form) => <NewEntryFirmField form={form} />}
      onSave={useAddEntry()}
      onSaved={(entryId) => navigation.replace('Entry', { entryId })}
    />
  );
}
