/** Columns repeat a few values many times. */
export function memoizeParser<Result>(
  parseCell: (cell: string) => Result,
): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    let result = results.get(cell);
    if (result === undefined) {
      result = parseCell(cell);
      results.set(cell, result);
    }
    return result;
  };
}
