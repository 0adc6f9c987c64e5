import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { BackupFailure } from './BackupFailure'
import { BackupProgress } from './BackupProgress'
import { CancelPrompt } from './CancelPrompt'
import { ExportResult } from './ExportResult'
import { ImportSummary } from './ImportSummary'
import { ExportIntroduction, ImportIntroduction } from './Introductions'

/** `route.params.operation` is 'export' or 'import'. */
export const BackupScreen = observer(function BackupScreen({ navigation, route }) {
  const { backup } = useStore()
  const attemptWrite = useAttemptWrite()
  const { operation } = route.params
  const { state } = backup
  const isExport = operation === 'export'

  useEffect(() => () => backup.reset(), [backup])

  const startOperation = () => attemptWrite(() => (isExport ? backup.exportLibrary() : backup.pickAndImport()))
  const cancelOperation = () => backup.cancel()
  const closeScreen = () => navigation.goBack()

  function renderState() {
    if (state.status === 'exported') {
      return <ExportResult result={state.result} onShare={file => backup.shareFile(file)} onDone={closeScreen} />
    }
    if (state.status === 'imported') {
      return <ImportSummary summary={state.summary} onImportAnother={startOperation} onDone={closeScreen} />
    }
    if (state.status === 'failed') {
      return <BackupFailure operation={operation} state={state} onRetry={startOperation} onDone={closeScreen} />
    }
    if (state.progress) {
      return <BackupProgress progress={state.progress} isCancelling={state.isCancelling} onCancel={cancelOperation} />
    }
    const Introduction = isExport ? ExportIntroduction : ImportIntroduction
    return <Introduction isBusy={backup.isRunning} onStart={startOperation} />
  }

  return (
    <Screen>
      <ScreenHeader title={isExport ? 'Export a backup' : 'Import a backup'} />
      {renderState()}
      {backup.isRunning && <CancelPrompt operation={operation} onCancel={cancelOperation} />}
    </Screen>
  )
})
