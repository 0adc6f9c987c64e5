import { StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { InlineMessage } from '../../components/core/InlineMessage'
import { BackupLayout } from './BackupLayout'
import { describeFailure } from './backupMessages'

export function BackupFailure({ operation, state, onRetry, onDone }) {
  const retryTitle = operation === 'export' ? 'Try again' : 'Choose a file'
  return (
    <BackupLayout
      {...describeFailure(operation, state)}
      buttons={[
        <Button key='close' variant='secondary' title='Close' onPress={onDone} />,
        <Button key='retry' title={retryTitle} onPress={onRetry} />,
      ]}
    >
      {operation === 'import' && (
        <InlineMessage tone='success' icon='shield-check' style={styles.reassurance}>
          Your library is exactly as it was.
        </InlineMessage>
      )}
    </BackupLayout>
  )
}

const styles = StyleSheet.create({
  reassurance: { justifyContent: 'center' },
})
