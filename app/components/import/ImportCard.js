import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Spinner } from '../core/Spinner'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { JobThumbnail } from './JobThumbnail'

const THUMBNAIL_HEIGHT = 48

/** A pressable notice of unfinished imports. `job` is optional, and supplies the thumbnail. */
export function ImportCard({ job, title, subtitle, isBusy, style, onPress }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={`${title}, ${subtitle}`} style={[styles.card, style]} onPress={onPress}>
      {job && <JobThumbnail job={job} height={THUMBNAIL_HEIGHT} />}
      <View style={styles.texts}>
        <Text variant='bodyBold'>{title}</Text>
        <Text variant='caption' color='textMuted' numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {isBusy ? <Spinner aria-hidden /> : <Icon name='chevron-right' color='textMuted' />}
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}))
