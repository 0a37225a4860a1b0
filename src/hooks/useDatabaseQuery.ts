import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { type Resource, useDatabase } from '@/contexts/DatabaseContext';
import { type ReadContext } from '@/database/Database';

type Read<Result> = (context: ReadContext) => Promise<Result>;

/**
 * Returns the result of `read`, which runs again after a change to any of `resources`. The result
 * is undefined until the first read completes. A failed read reaches the error boundary.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  resources: readonly Resource[],
  read: Read<Result>,
): Result | undefined {
  const { database } = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { resources },
    throwOnError: true,
  }).data;
}

/** Reads once for the life of the component, so that a later change cannot reset an open form. */
export function useDatabaseSnapshot<Result>(read: Read<Result>): Result | undefined {
  return useDatabaseQuery(['snapshot', useId()], [], read);
}
