import { Text } from './Text'

/** The small uppercase heading above a group of rows. */
export function GroupTitle(props) {
  return <Text variant='overline' color='textMuted' role='heading' {...props} />
}
