import { type ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { EmptyState } from '@/components/EmptyState';
import { useSingleFlight } from '@/components/hooks/useSingleFlight';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PageHeading } from '@/components/PageHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { EXPORT_KINDS } from '@/domain/csv/csvFields';
import { useExportRowCounts, useShareExport } from '@/hooks/useCsvExport';
import { type ScreenProps } from '@/navigation/routes';

import { formatRecordCount, KIND_ICONS, KIND_LABELS } from './csvKinds';
import { ScreenHeader } from '../common/ScreenHeader';

const PRIVACY_NOTES = [
  'The files include your private notes, so keep them off work email. Deal sheets are never exported.',
];

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement | null {
  const rowCounts = useExportRowCounts();
  // The rows share one guard, because the system shows one share sheet at a time.
  const shareExport = useSingleFlight(useShareExport());
  if (!rowCounts) return null;

  const header = <ScreenHeader title="Export as CSV" />;
  if (EXPORT_KINDS.every((kind) => rowCounts[kind] === 0)) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="share-outline"
          message="Nothing to export yet. Add a firm or a contact, or bring in your tracker."
          action={{ label: 'Import from CSV', onPress: () => navigation.replace('Import') }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header} gap="xl">
      <PageHeading
        title="Take it with you"
        summary="Each list becomes a dated file that opens in Excel, Numbers or Google Sheets."
      />
      <ListGroup>
        {EXPORT_KINDS.map((kind) => {
          const hasRows = rowCounts[kind] > 0;
          return (
            <ListItem
              key={kind}
              leading={<IconCircle icon={KIND_ICONS[kind]} />}
              title={KIND_LABELS[kind]}
              subtitle={
                hasRows ? formatRecordCount(rowCounts[kind], kind) : 'Nothing to export yet'
              }
              color={hasRows ? 'neutral' : 'secondary'}
              trailingIcon={hasRows ? 'share-outline' : null}
              onPress={hasRows ? () => shareExport(kind) : undefined}
            />
          );
        })}
      </ListGroup>
      <BulletList icon="lock-closed-outline" color="secondary" items={PRIVACY_NOTES} />
    </ScrollScreen>
  );
}
