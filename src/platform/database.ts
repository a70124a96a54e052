export type SqlValue = string | number | null | Uint8Array;

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Runs `task` exclusively. It must query through `transaction`; using the database deadlocks. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
