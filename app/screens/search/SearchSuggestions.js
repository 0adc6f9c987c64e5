import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { GroupTitle } from '../../components/core/GroupTitle'
import { IconButton } from '../../components/core/IconButton'
import { ListRow } from '../../components/core/ListRow'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { SCREEN_MARGIN } from '../../style/tokens'

/** The recent searches, then recipe titles. */
export const SearchSuggestions = observer(function SearchSuggestions({ onSelectQuery }) {
  const navigation = useNavigation()
  const attemptWrite = useAttemptWrite()
  const paddingBottom = useTabBarInset()
  const { history, suggestedSummaries } = useStore().search

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {history.queries.length > 0 && <GroupTitle style={styles.groupTitle}>Recent searches</GroupTitle>}
      {history.queries.map(query => (
        <View key={query} style={styles.historyRow}>
          <ListRow icon='history' title={query} style={styles.historyQuery} onPress={() => onSelectQuery(query)} />
          <IconButton
            icon='close'
            label={`Remove from recent searches: ${query}`}
            color='textMuted'
            size={20}
            onPress={() => attemptWrite(() => history.remove(query))}
          />
        </View>
      ))}
      {suggestedSummaries.length > 0 && <GroupTitle style={styles.groupTitle}>Your recipes</GroupTitle>}
      {suggestedSummaries.map(({ id, title }) => (
        <ListRow
          key={id}
          icon='book-open-page-variant-outline'
          title={title}
          onPress={() => navigation.navigate('Recipe', { recipeId: id })}
        />
      ))}
    </KeyboardAwareScrollView>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  groupTitle: { marginTop: 16 },
  historyRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  historyQuery: { flex: 1 },
})
