import { type SqlConnection, type SqlParameter } from '@/database/SqlConnection';

/** Stands in for the database object of expo-sqlite, and runs its statements on `connection`. */
export function createExpoDatabaseMock(
  connection: SqlConnection,
  finalizeAsync = async () => undefined,
) {
  return {
    execAsync: (sql: string) => connection.executeQuery(sql, []),
    prepareAsync: async (sql: string) => ({
      finalizeAsync,
      executeForRawResultAsync: async (parameters: SqlParameter[]) => ({
        getAllAsync: () => connection.executeQuery(sql, parameters),
      }),
    }),
  };
}
