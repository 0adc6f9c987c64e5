import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { Sheet } from '../core/Sheet'
import { TimerCard } from './TimerCard'
import { TimerRow } from './TimerRow'
import { TimerWarningCard, TimerWarningLine } from './TimerWarnings'

/** The `maxRowCount` timers that finish first, with the sheet that lists them all. Takes no space without timers. */
export const TimerBar = observer(function TimerBar({ maxRowCount, style }) {
  const { sorted, all, warnings } = useStore().timers
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (isSheetOpen && all.length === 0) setIsSheetOpen(false)

  const visibleTimers = sorted.slice(0, maxRowCount)
  const openSheet = () => setIsSheetOpen(true)
  const closeSheet = () => setIsSheetOpen(false)

  return (
    <>
      {all.length > 0 && (
        <View style={[styles.bar, style]}>
          {visibleTimers.map((timer, index) => (
            <TimerRow
              key={timer.id}
              timer={timer}
              hiddenCount={index === maxRowCount - 1 ? all.length - maxRowCount : 0}
              onOpenSheet={openSheet}
            />
          ))}
          <TimerWarningLine onPress={openSheet} />
        </View>
      )}
      <Sheet isOpen={isSheetOpen} title='Timers' onClose={closeSheet}>
        {warnings.map(warning => (
          <TimerWarningCard key={warning} warning={warning} />
        ))}
        {/* Starting order keeps each card in place when its timer is paused or extended. */}
        {all.map((timer, index) => (
          <TimerCard key={timer.id} timer={timer} hasDivider={index < all.length - 1} onLeave={closeSheet} />
        ))}
      </Sheet>
    </>
  )
})

const styles = StyleSheet.create({
  bar: { gap: 6 },
})
