import { Input } from '../../components/core/Input'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE } from '../../style/tokens'

/** The compact, outlined input of an ingredient row, a section or a step. */
export function RowInput({ hasError, style, ...props }) {
  const styles = useStyles()
  return (
    <Input
      autoCapitalize='none'
      returnKeyType='next'
      submitBehavior='submit'
      style={[styles.input, hasError && styles.error, style]}
      {...props}
    />
  )
}

const useStyles = createStyles(colors => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 9,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  error: { borderColor: colors.error },
}))
