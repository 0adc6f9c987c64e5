import { defineTable } from './defineTable'

const timerTable = defineTable({
  name: 'timer',
  columns: ['recipeId', 'stepIndex', 'label', 'durationMs', 'deadline', 'pausedRemainingMs'],
})

export const selectTimers = connection => timerTable.selectRows(connection, 'ORDER BY rowid')

/** Makes `timers` the table's only rows. Call it in a transaction. */
export async function replaceTimers(connection, timers) {
  await connection.execute('DELETE FROM timer')
  await timerTable.upsertRows(connection, timers)
}
