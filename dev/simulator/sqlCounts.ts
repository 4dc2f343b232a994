export interface SqlCounts {
  /** A script counts as one statement. */
  statementCount: number;
  /** Rows that SQLite returned to JavaScript. */
  rowCount: number;
  /** Statements that have started but not settled. */
  pendingCount: number;
}

const totals: SqlCounts = { statementCount: 0, rowCount: 0, pendingCount: 0 };

export async function countStatement<Result>(execution: Promise<Result>): Promise<Result> {
  totals.statementCount += 1;
  totals.pendingCount += 1;
  try {
    const result = await execution;
    totals.rowCount += Array.isArray(result) ? result.length : 0;
    return result;
  } finally {
    totals.pendingCount -= 1;
  }
}

/** Totals since the page loaded. */
export function getSqlCounts(): SqlCounts {
  return { ...totals };
}
