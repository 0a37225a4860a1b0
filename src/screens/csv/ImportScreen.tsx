import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PageHeading } from '@/components/PageHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { MAX_FILE_MEGABYTES } from '@/domain/csv/csvFile';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/csv/csvTable';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { useImportFile } from '@/hooks/useCsvImport';

import { describeFileError } from './describeFileError';
import { FileImport } from './FileImport';
import { ScreenHeader } from '../common/ScreenHeader';

const SOURCES = [
  {
    icon: 'grid-outline',
    title: 'Your own tracker',
    subtitle: 'Contacts or firms under a header row, saved as CSV UTF-8.',
  },
  {
    icon: 'logo-linkedin',
    title: 'LinkedIn connections',
    subtitle: 'Connections.csv, from the copy of your data in LinkedIn’s privacy settings.',
  },
  {
    icon: 'share-outline',
    title: 'A Hurdle export',
    subtitle: 'Import the pipeline first, so contacts link to your own firms.',
  },
] as const;

export function ImportScreen(): ReactElement {
  const { state, chooseFile } = useImportFile();
  const header = <ScreenHeader title="Import from CSV" />;

  if (state.status === 'ready') {
    return (
      <FileImport key={state.file.id} header={header} file={state.file} onChooseFile={chooseFile} />
    );
  }
  if (state.status === 'failed') {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label="Choose another file" onPress={chooseFile} />}
      >
        <EmptyState icon="alert-circle-outline" tone="danger" {...describeFileError(state.error)} />
      </ScrollScreen>
    );
  }

  const isReading = state.status === 'reading';
  return (
    <ScrollScreen
      gap="xl"
      header={header}
      footer={
        <Button
          icon="document-text-outline"
          label={isReading ? 'Reading your file' : 'Choose a file'}
          isLoading={isReading}
          onPress={chooseFile}
        />
      }
    >
      <PageHeading
        title="Bring your tracker"
        summary="You'll see a preview first. Nothing is added until you confirm it."
      />
      <ListGroup>
        {SOURCES.map(({ icon, ...text }) => (
          <ListItem key={icon} leading={<IconCircle icon={icon} />} {...text} />
        ))}
      </ListGroup>
      <AppText variant="caption" color="secondary">
        Up to {formatNumber(MAX_IMPORT_ROW_COUNT)} rows and {MAX_FILE_MEGABYTES} MB, read on this
        phone.
      </AppText>
    </ScrollScreen>
  );
}
