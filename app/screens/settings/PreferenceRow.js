import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { OptionSheet } from '../../components/core/OptionSheet'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { PREFERENCES } from './preferences'
import { SettingsRow } from './SettingsGroup'

/** The row of the setting `name`, and the sheet that changes it. */
export const PreferenceRow = observer(function PreferenceRow({ name }) {
  const { settings } = useStore()
  const attemptWrite = useAttemptWrite()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { title, icon, options } = PREFERENCES[name]
  const selectedValue = settings.values[name]

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === selectedValue).title}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={options}
        selectedValue={selectedValue}
        onSelect={value => attemptWrite(() => settings.update({ [name]: value }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
})
