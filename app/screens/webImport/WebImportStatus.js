import { StyleSheet, View } from 'react-native'

import { EmptyState } from '../../components/core/EmptyState'
import { Spinner } from '../../components/core/Spinner'
import { Text } from '../../components/core/Text'
import { RecipeRow } from '../../components/recipe/RecipeRow'
import { useStore } from '../../context/StoreContext'
import { getLinkHost } from '../../domain/links'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SCREEN_MARGIN } from '../../style/tokens'
import { describeFailure } from './describeFailure'

const DUPLICATE_MESSAGE = 'Already in your recipes'
const STAGE_MESSAGES = { page: 'Fetching the recipe…', photo: 'Fetching its photo…' }

/** What the screen shows below the link for each `state` of a WebImport. */
export function WebImportStatus({ state, onOpenRecipe }) {
  const { recipes } = useStore()
  useAnnouncement(state.status === 'duplicate' ? DUPLICATE_MESSAGE : null)
  switch (state.status) {
    case 'loading':
      return (
        <View style={[styles.centered, styles.loading]}>
          <Spinner size='large' aria-hidden />
          <Notice message={STAGE_MESSAGES[state.stage]} hint={getLinkHost(state.url)} />
        </View>
      )
    case 'failed': {
      const { icon, message, hint } = describeFailure(state)
      return (
        <View style={styles.centered}>
          <EmptyState icon={icon} style={styles.drawing} />
          <Notice role='alert' message={message} hint={hint} />
        </View>
      )
    }
    case 'duplicate': {
      const summary = recipes.getSummary(state.recipeId)
      return (
        <View style={styles.duplicate}>
          <Text variant='heading' role='alert' style={styles.duplicateTitle}>
            {DUPLICATE_MESSAGE}
          </Text>
          {summary && <RecipeRow summary={summary} onOpen={onOpenRecipe} />}
        </View>
      )
    }
    default:
      return (
        <View style={styles.centered}>
          <EmptyState icon='share-variant-outline' tint='green' style={styles.drawing} />
          <Notice hint='Next time, tap Share in your browser and choose Pipkin.' />
        </View>
      )
  }
}

function Notice({ role, message, hint }) {
  useAnnouncement(message)

  return (
    <View style={styles.notice}>
      {message && (
        <Text role={role} style={styles.text}>
          {message}
        </Text>
      )}
      {hint && (
        <Text variant={message ? 'caption' : 'body'} color='textMuted' style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // It takes only part of the free height, so that it stays near the field on a tall screen.
  centered: { flexGrow: 0.6, justifyContent: 'center' },
  drawing: { paddingBottom: 8 },
  loading: { gap: 20, paddingTop: 32 },
  duplicate: { paddingTop: 24 },
  duplicateTitle: { marginHorizontal: SCREEN_MARGIN },
  notice: { alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  text: { maxWidth: 300, textAlign: 'center' },
})
