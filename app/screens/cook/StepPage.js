import { memo } from 'react'
import { ScrollView, View } from 'react-native'

import { InlineMessage } from '../../components/core/InlineMessage'
import { Text } from '../../components/core/Text'
import { formatCount } from '../../domain/formatCount'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN } from '../../style/tokens'
import { StepAmounts } from './StepAmounts'
import { StepTimerButton } from './StepTimerButton'

/** `step` is the item of analyzeSteps at `stepIndex`. */
export const StepPage = memo(function StepPage({ recipe, servings, step, stepIndex }) {
  const styles = useStyles()
  const { segments, amounts, timers, hasStatedAmount } = step

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant='overline' color='primary' role='heading'>
        Step {stepIndex + 1} of {recipe.steps.length}
      </Text>
      <Text variant='step' style={styles.text}>
        {segments.map(({ text, type }, index) =>
          type === 'plain' ? (
            text
          ) : (
            <Text key={index} variant='step' style={styles[type]}>
              {text}
            </Text>
          ),
        )}
      </Text>
      {hasStatedAmount && servings !== recipe.servings && (
        <InlineMessage tone='warning'>
          Amounts in the text are for {formatCount(recipe.servings, 'serving')}. You are making {servings}.
        </InlineMessage>
      )}
      <StepAmounts amounts={amounts} scale={servings / recipe.servings} />
      <View style={styles.timers}>
        {timers.map((timer, index) => (
          <StepTimerButton
            key={index}
            fields={{ ...timer, recipeId: recipe.id, stepIndex }}
            hasLabel={timers.some(other => other !== timer && other.durationMs === timer.durationMs)}
          />
        ))}
      </View>
    </ScrollView>
  )
})

const useStyles = createStyles(colors => ({
  content: { gap: 14, paddingTop: 16, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
  text: { marginTop: -4, marginBottom: 4 },
  // Android ignores the decoration colour and underlines in the text's own.
  ingredient: { textDecorationLine: 'underline', textDecorationColor: colors.accent },
  duration: { fontWeight: '700' },
  timers: { alignItems: 'flex-start', gap: 8 },
}))
