import { type ReactElement, type ReactNode, useState } from 'react';

import { Screen } from '@/components/Screen';
import { type PressHandler } from '@/components/Touchable';
import { type ImportOptions } from '@/domain/csv/buildImportPreview';
import { type ImportFile, useImportRecords } from '@/hooks/useCsvImport';

import { ImportCompletion } from './ImportCompletion';
import { ImportFooter } from './ImportFooter';
import { ImportProgress } from './ImportProgress';
import { ImportSettings } from './ImportSettings';
import { PreviewList } from './PreviewList';
import { useRowSelection } from './useRowSelection';

interface FileImportProps {
  header: ReactNode;
  file: ImportFile;
  onChooseFile: PressHandler;
}

type ImportStep =
  | { name: 'preview' }
  | { name: 'saving'; savedCount: number; totalCount: number }
  | { name: 'complete'; savedCount: number; hasFollowUps: boolean };

/** The import of one file. After a failed write it returns to the preview with every choice kept. */
export function FileImport({ header, file, onChooseFile }: FileImportProps): ReactElement {
  const importRecords = useImportRecords();
  const selection = useRowSelection();
  const [preview, setPreview] = useState(file.initialPreview);
  const [step, setStep] = useState<ImportStep>({ name: 'preview' });

  function applyOptions(options: ImportOptions): void {
    if (options.kind !== preview.kind) selection.resetSelection();
    setPreview(file.buildPreview(options));
  }

  async function importSelectedRows(): Promise<void> {
    const rows = preview.rows.filter(selection.isSelected);
    const contacts = rows.flatMap((row) => row.contact ?? []);
    const entries = rows.flatMap((row) => row.entry ?? []);
    const hasFollowUps = entries.some((entry) => entry.followUpAt !== null);
    const showProgress = (savedCount: number): void =>
      setStep({ name: 'saving', savedCount, totalCount: rows.length });

    showProgress(0);
    const result = await importRecords({ contacts, entries, onProgress: showProgress });
    setStep(
      result.isSaved
        ? { name: 'complete', savedCount: result.output, hasFollowUps }
        : { name: 'preview' },
    );
  }

  if (step.name === 'saving') {
    return (
      <ImportProgress
        header={header}
        kind={preview.kind}
        savedCount={step.savedCount}
        totalCount={step.totalCount}
      />
    );
  }
  if (step.name === 'complete') {
    return (
      <ImportCompletion
        header={header}
        kind={preview.kind}
        savedCount={step.savedCount}
        skippedCount={preview.rows.length - step.savedCount}
        hasFollowUps={step.hasFollowUps}
        onChooseFile={onChooseFile}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ImportFooter preview={preview} selection={selection} onImport={importSelectedRows} />
      }
    >
      <PreviewList preview={preview} selection={selection}>
        <ImportSettings
          fileName={file.name}
          preview={preview}
          onChange={applyOptions}
          onChooseFile={onChooseFile}
        />
      </PreviewList>
    </Screen>
  );
}
