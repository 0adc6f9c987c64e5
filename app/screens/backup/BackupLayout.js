import { FlatList, StyleSheet, View } from 'react-native'

import { EmptyState } from '../../components/core/EmptyState'
import { InlineMessage } from '../../components/core/InlineMessage'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN } from '../../style/tokens'
import { NOTICES } from './backupMessages'

/** The body of every state: an EmptyState's drawing and text, `children`, any `notices`, and fixed `buttons`. */
export function BackupLayout({ notices = [], buttons, children, ...stateProps }) {
  const header = (
    <View style={styles.header}>
      <View aria-live='polite'>
        <EmptyState {...stateProps} style={styles.introduction} />
      </View>
      {children}
      {notices.length > 0 && <SectionHeader title='Worth checking' style={styles.noticeHeader} />}
    </View>
  )
  return (
    <>
      <FlatList
        data={notices}
        ListHeaderComponent={header}
        renderItem={({ item }) => <NoticeRow notice={item} />}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>{buttons}</ScreenFooter>
    </>
  )
}

function NoticeRow({ notice }) {
  const noticeStyles = useNoticeStyles()
  const { isSkipped, message } = NOTICES[notice.code]
  return (
    <View accessible style={noticeStyles.row}>
      <Text variant='rowTitle' numberOfLines={2}>
        {notice.recipeTitle}
      </Text>
      <InlineMessage tone='warning' icon={isSkipped ? 'close-circle' : undefined}>
        {message}
      </InlineMessage>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: 12 },
  noticeHeader: { marginTop: 8 },
  introduction: { paddingHorizontal: 0, paddingTop: 20, paddingBottom: 12 },
})

const useNoticeStyles = createStyles(colors => ({
  row: { gap: 4, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.border },
}))
