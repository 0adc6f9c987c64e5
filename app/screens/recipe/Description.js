import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { Text } from '../../components/core/Text'

// A text of this length takes more than COLLAPSED_LINE_COUNT lines on any phone.
const MIN_COLLAPSIBLE_LENGTH = 220
const COLLAPSED_LINE_COUNT = 3

/** A long description starts collapsed, so that the ingredients stay near the top. */
export function Description({ text }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const isCollapsible = text.length >= MIN_COLLAPSIBLE_LENGTH
  return (
    <View style={styles.description}>
      <Text color='textMuted' numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsible && (
        <Button
          variant='link'
          title={isExpanded ? 'Show less' : 'Read more'}
          style={styles.button}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  description: { marginTop: 4 },
  button: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
})
