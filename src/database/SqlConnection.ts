export type SqlParameter = string | number | null;

/** One SQLite connection. Each row is an array of column values. */
export interface SqlConnection {
  executeQuery(sql: string, parameters: SqlParameter[]): Promise<unknown[][]>;
}
