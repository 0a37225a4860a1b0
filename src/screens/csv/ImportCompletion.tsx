import { type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type PressHandler } from '@/components/Touchable';
import { type ImportKind } from '@/domain/csv/csvFields';
import { formatCount } from '@/domain/text/formatCount';
import { useRootNavigation } from '@/navigation/routes';

import { formatRecordCount } from './csvKinds';
import { RemindersBanner } from '../common/RemindersBanner';

interface ImportCompletionProps {
  header: ReactNode;
  kind: ImportKind;
  savedCount: number;
  skippedCount: number;
  hasFollowUps: boolean;
  onChooseFile: PressHandler;
}

export function ImportCompletion({
  header,
  kind,
  savedCount,
  skippedCount,
  hasFollowUps,
  onChooseFile,
}: ImportCompletionProps): ReactElement {
  const navigation = useRootNavigation();
  const viewAction =
    kind === 'contacts'
      ? { label: 'View contacts', onPress: () => navigation.replace('Contacts') }
      : { label: 'View pipeline', onPress: () => navigation.popTo('Tabs', { screen: 'Pipeline' }) };

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button variant="secondary" label="Import another file" onPress={onChooseFile} />
          <Button {...viewAction} />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={`${formatRecordCount(savedCount, kind)} imported`}
        message={
          skippedCount === 0
            ? 'Every row was added.'
            : `${formatCount(skippedCount, 'row was', 'rows were')} skipped.`
        }
      />
      {hasFollowUps && <RemindersBanner />}
    </ScrollScreen>
  );
}
