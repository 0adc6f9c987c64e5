/** Wraps an expo-sqlite connection so that `inspectStatement(sql, params)` runs before each statement and can throw. */
export function interceptStatements(connection, inspectStatement) {
  const interceptMethod =
    methodName =>
    async (sql, ...params) => {
      inspectStatement(sql, params.flat())
      return connection[methodName](sql, ...params)
    }

  return {
    execAsync: interceptMethod('execAsync'),
    runAsync: interceptMethod('runAsync'),
    getAllAsync: interceptMethod('getAllAsync'),
    closeAsync: () => connection.closeAsync(),
  }
}

export function createDiskFullError() {
  return new Error('database or disk is full')
}
