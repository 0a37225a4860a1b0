import { type Database } from '@/database/Database';

import { type FakeState, type FakeValues } from './fakeState';

/** Wraps `database` so that opening, reading or writing fails in the matching `storage` state. */
export async function openFallibleDatabase(
  database: Database,
  fakeState: FakeState,
): Promise<Database> {
  function throwInState(state: FakeValues['storage']): void {
    if (fakeState.getValues().storage === state) throw new Error(`The storage state is ${state}`);
  }

  throwInState('openFailure');
  return {
    async read(operation) {
      throwInState('readFailure');
      return database.read(operation);
    },
    async write(operation) {
      throwInState('writeFailure');
      return database.write(operation);
    },
  };
}
