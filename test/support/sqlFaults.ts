/** Runs `intercept` before every later driver call whose SQL matches `pattern`. */
function interceptSql(driver, pattern: RegExp, intercept: () => Promise<unknown>) {
  for (const methodName of ["executeScript", "executeStatement"]) {
    const executeSql = driver[methodName];
    driver[methodName] = (sql, parameters) =>
      pattern.test(sql)
        ? intercept().then(() => executeSql(sql, parameters))
        : executeSql(sql, parameters);
  }
}

/** Makes the SQL that matches `pattern` fail as on a full disk. */
export function injectDiskFull(driver, pattern: RegExp) {
  interceptSql(driver, pattern, () => Promise.reject(new Error("database or disk is full")));
}

/** Delays the SQL that matches `pattern` by `delayMs`. */
export function injectDelay(driver, pattern: RegExp, delayMs: number) {
  interceptSql(driver, pattern, () => new Promise((resolve) => setTimeout(resolve, delayMs)));
}
