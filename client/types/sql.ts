export type SqlValue = string | number | null;

/** One SQLite connection. It sets no pragmas and does not serialize calls. */
export interface SqlDriver {
  /** Executes one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement with positional parameters and returns its rows, if any. */
  executeStatement<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}
