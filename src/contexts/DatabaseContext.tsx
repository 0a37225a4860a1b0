import { type Query, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { type Database } from '@/database/Database';
import { createEmitter, type Subscribe } from '@/domain/async/createEmitter';

import { createRequiredContext } from './createRequiredContext';

/** The groups of tables that a query reads and a mutation writes. */
export const RESOURCES = [
  'cases',
  'contacts',
  'deals',
  'deviceSettings',
  'events',
  'flashcards',
  'lboAttempts',
  'lessons',
  'notes',
  'pipeline',
  'preferences',
  'questions',
] as const;
export type Resource = (typeof RESOURCES)[number];

interface DataChange {
  resources: readonly Resource[];
  origin: 'local' | 'sync';
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { resources: readonly Resource[] };
  }
}

interface DatabaseContextValue {
  database: Database;
  /** Notifies subscribers, such as reminders and sync, and resolves when open queries are fresh. */
  publishChange: (change: DataChange) => Promise<void>;
  subscribeToChanges: Subscribe<DataChange>;
}

const [DatabaseContext, useDatabase] =
  createRequiredContext<DatabaseContextValue>('DatabaseContext');
export { useDatabase };

export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>): ReactElement {
  const queryClient = useQueryClient();

  const value = useMemo((): DatabaseContextValue => {
    const changes = createEmitter<DataChange>();

    async function publishChange(change: DataChange): Promise<void> {
      const predicate = ({ meta }: Query): boolean =>
        change.resources.some((resource) => meta?.resources.includes(resource));
      // A screen that opens later must never start from a stale cached result.
      queryClient.removeQueries({ predicate, type: 'inactive' });
      await queryClient.cancelQueries({ predicate });
      await queryClient.invalidateQueries({ predicate });
      changes.emit(change);
    }

    return { database, publishChange, subscribeToChanges: changes.subscribe };
  }, [database, queryClient]);

  return <DatabaseContext value={value}>{children}</DatabaseContext>;
}
