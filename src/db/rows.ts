import type { SqlExecutor, SqlValue } from '../platform/database';

/** Runs a query that always has a result: an aggregate, or a single-row table. */
export async function getSingleRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.getRows<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row, got none: sql=${sql}`);
  return row;
}
