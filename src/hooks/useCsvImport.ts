import { useRef, useState } from 'react';

import { useContent } from '@/contexts/ContentContext';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { listContacts } from '@/database/repositories/contactRepository';
import { importRecords, type ImportRequest } from '@/database/repositories/csvImportRepository';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import {
  buildImportPreview,
  type ImportOptions,
  type ImportPreview,
} from '@/domain/csv/buildImportPreview';
import { decodeCsvFile, validateCsvFile } from '@/domain/csv/csvFile';
import { CsvFileError } from '@/domain/csv/CsvFileError';
import { type PickedFile } from '@/services/fileSystem/FileSystem';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';

export interface ImportFile {
  /** Differs for each pick, even of the same file. */
  id: number;
  name: string;
  initialPreview: ImportPreview;
  buildPreview: (options: ImportOptions) => ImportPreview;
}

type FileState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; error: CsvFileError }
  | { status: 'ready'; file: ImportFile };

/** Picks a file and reads it into a preview. It writes nothing. */
export function useImportFile(): { state: FileState; chooseFile: () => Promise<void> } {
  const { database } = useDatabase();
  const { fileSystem } = useServices();
  const firms = useContent('firms');
  const headhunters = useContent('headhunters');
  const [state, setState] = useState<FileState>({ status: 'idle' });
  const lastIdRef = useRef(0);

  async function readFile(pickedFile: PickedFile): Promise<ImportFile> {
    validateCsvFile(pickedFile);
    const text = decodeCsvFile(await pickedFile.readBytes());
    const contacts = await database.read(listContacts);
    const entries = await database.read(listPipelineEntries);
    const buildPreview = (options: ImportOptions): ImportPreview =>
      buildImportPreview(text, { contacts, entries, firms, headhunters }, options);
    lastIdRef.current += 1;
    return {
      id: lastIdRef.current,
      name: pickedFile.name,
      initialPreview: buildPreview({}),
      buildPreview,
    };
  }

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await fileSystem.pickFile();
      if (!pickedFile) return;
      setState({ status: 'reading' });
      setState({ status: 'ready', file: await readFile(pickedFile) });
    } catch (error) {
      setState({
        status: 'failed',
        error: error instanceof CsvFileError ? error : new CsvFileError('unreadable'),
      });
    }
  }

  return { state, chooseFile };
}

export function useImportRecords(): Mutation<ImportRequest, number> {
  return useDatabaseMutation(['pipeline', 'contacts'], importRecords);
}
