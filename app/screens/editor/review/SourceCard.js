import { StyleSheet, View } from 'react-native'

import { Text } from '../../../components/core/Text'
import { Touchable } from '../../../components/core/Touchable'
import { JobThumbnail } from '../../../components/import/JobThumbnail'

const THUMBNAIL_HEIGHT = 60

/** Names where a draft came from and opens the original. `children` are actions, which wrap below on a narrow screen. */
export function SourceCard({ job, title, subtitle, children, ...pressProps }) {
  return (
    <View style={styles.card}>
      <Touchable aria-label={`${title}, ${subtitle}`} style={styles.source} {...pressProps}>
        <JobThumbnail job={job} height={THUMBNAIL_HEIGHT} />
        <View style={styles.texts}>
          <Text variant='captionBold'>{title}</Text>
          <Text variant='caption' color='textMuted'>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  source: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flexShrink: 1 },
})
