import { type Resource, useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import { type WriteContext } from '@/database/Database';

export type WriteResult<Output = void> = { isSaved: true; output: Output } | { isSaved: false };
export type Mutation<Input, Output = void> = (input: Input) => Promise<WriteResult<Output>>;

/**
 * Returns a function that runs `write` in one transaction and then publishes the change, which
 * refreshes the queries on `resources`, reconciles reminders and requests a sync. It never rejects:
 * a failure shows a toast and resolves with `isSaved: false`, so the caller keeps its input.
 */
export function useDatabaseMutation<Input, Output>(
  resources: readonly Resource[],
  write: (context: WriteContext, input: Input) => Promise<Output>,
): Mutation<Input, Output> {
  const { database, publishChange } = useDatabase();
  const showToast = useToast();

  return async (input) => {
    try {
      const output = await database.write((context) => write(context, input));
      await publishChange({ resources, origin: 'local' });
      return { isSaved: true, output };
    } catch {
      // The error is not logged: its message holds the statement's parameters, which are private text.
      showToast("Couldn't save that. Check your phone's storage and try again.", 'danger');
      return { isSaved: false };
    }
  };
}
