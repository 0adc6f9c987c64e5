import { View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { IconButton } from '../../components/core/IconButton'
import { InlineMessage } from '../../components/core/InlineMessage'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { BusyMessage } from '../../components/import/BusyMessage'
import { JobThumbnail } from '../../components/import/JobThumbnail'
import { summarizeDraft } from '../../domain/describeImports'
import { PHOTO_ERROR_MESSAGES } from '../../store/imports/photoErrors'
import { createStyles } from '../../style/createStyles'

const THUMBNAIL_HEIGHT = 72

const FIXED_STATUSES = {
  pending: { tone: 'textMuted', icon: 'clock-outline', text: 'Waiting' },
  processing: { text: 'Reading…' },
  saved: { tone: 'textMuted', icon: 'check', text: 'Saved' },
}

function getStatus(job) {
  if (job.state === 'failed') return { tone: 'error', text: PHOTO_ERROR_MESSAGES[job.error] }
  if (job.state !== 'ready') return FIXED_STATUSES[job.state]

  const { hasWarnings, text } = summarizeDraft(job.draft)
  return { tone: hasWarnings ? 'warning' : 'success', text: `Ready · ${text}` }
}

/** One job of the queue. `actions` is an element below its status; `onPress` and `onDiscard` are optional. */
export function JobRow({ job, title, actions, onPress, onDiscard }) {
  const styles = useStyles()
  const { text, ...messageProps } = getStatus(job)
  const Message = job.state === 'processing' ? BusyMessage : InlineMessage
  const Container = onPress ? Touchable : View
  const pressProps = onPress && { onPress, 'aria-label': `${title}, ${text}` }

  return (
    <Container style={styles.row} {...pressProps}>
      <View style={styles.thumbnail}>
        <JobThumbnail job={job} height={THUMBNAIL_HEIGHT} />
      </View>
      <View style={styles.texts}>
        <Text variant='rowTitle' numberOfLines={2}>
          {title}
        </Text>
        <Message {...messageProps}>{text}</Message>
        {actions}
      </View>
      {onPress && <Icon name='chevron-right' color='textMuted' />}
      {onDiscard && (
        <IconButton icon='trash-can-outline' color='error' label={`Discard ${title}`} onPress={onDiscard} />
      )}
    </Container>
  )
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { alignSelf: 'flex-start', marginRight: 14 },
  texts: { flex: 1, gap: 4 },
}))
