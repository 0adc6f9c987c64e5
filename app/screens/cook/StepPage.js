import { memo } from 'react'
import { ScrollView, View } from 'react-native'

import { InlineMessage } from '../../components/core/InlineMessage'
import { Text } from '../../components/core/Text'
import { formatCount } from '../../domain/formatCount'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN } from '../../style/tokens'
import { StepAmounts } from './StepAmounts'
import { StepTimerButton } from './StepTimerButton'

// A longer step is set smaller, with its timers before its amounts, so that they show with little scrolling.
const MAX_SHORT_STEP_LENGTH = 200

/** `step` is the item of analyzeSteps at `stepIndex`. */
export const StepPage = memo(function StepPage({ recipe, servings, step, stepIndex }) {
  const styles = useStyles()
  const { segments, amounts, timers, hasStatedAmount } = step
  const isLong = recipe.steps[stepIndex].text.length > MAX_SHORT_STEP_LENGTH
  const variant = isLong ? 'longStep' : 'step'
  const stepAmounts = <StepAmounts amounts={amounts} scale={servings / recipe.servings} />

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant='overline' color='primary' role='heading'>
        Step {stepIndex + 1} of {recipe.steps.length}
      </Text>
      <Text variant={variant} style={styles.text}>
        {segments.map(({ text, type }, index) =>
          type === 'plain' ? (
            text
          ) : (
            <Text key={index} variant={variant} style={styles[type]}>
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
      {!isLong && stepAmounts}
      <View style={styles.timers}>
        {timers.map((timer, index) => (
          <StepTimerButton
            key={index}
            fields={{ ...timer, recipeId: recipe.id, stepIndex }}
            hasLabel={timers.some(other => other !== timer && other.durationMs === timer.durationMs)}
          />
        ))}
      </View>
      {isLong && stepAmounts}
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
