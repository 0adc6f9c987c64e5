import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { formatRow } from '../../domain/shopping/formatRow'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

/** Returns `rows => Promise<boolean>`, which removes the rows and offers Undo. */
export function useRemoveRows() {
  const { services, shopping } = useStore()
  const attemptWrite = useAttemptWrite()

  return rows =>
    attemptWrite(async () => {
      const restoreRows = await shopping.removeRows(rows)
      services.showToast({
        text: `Removed ${rows.length === 1 ? formatRow(rows[0]).text : formatCount(rows.length, 'item')}`,
        action: { label: 'Undo', onPress: () => attemptWrite(restoreRows) },
      })
    })
}
