import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { GroupTitle } from '../../components/core/GroupTitle'
import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { createStyles } from '../../style/createStyles'
import { RADIUS, SCREEN_MARGIN } from '../../style/tokens'

/** A titled card of rows, with a divider between them. */
export function SettingsGroup({ title, children }) {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      <GroupTitle>{title}</GroupTitle>
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

export function SettingsRow(props) {
  return <ListRow trailing={<Icon name='chevron-right' color='textMuted' />} {...props} />
}

const useStyles = createStyles(colors => ({
  group: { gap: 6, marginHorizontal: SCREEN_MARGIN, marginTop: 6, marginBottom: 10 },
  card: { paddingLeft: 14, paddingRight: 10, borderRadius: RADIUS, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.border },
}))
