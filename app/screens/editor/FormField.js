import { observer } from 'mobx-react-lite'

import { InlineMessage } from '../../components/core/InlineMessage'
import { TextField } from '../../components/core/TextField'
import { useErrorAnchor } from './errorScrolling'

/** The input of the form field `name`. Its message is shown by FormErrors, which has the full width of the form. */
export const FormField = observer(function FormField({ form, name, tone, ...props }) {
  return (
    <TextField
      ref={useErrorAnchor(name)}
      value={form.fields[name]}
      tone={form.errors.has(name) ? 'error' : tone}
      onChangeText={text => form.setField(name, text)}
      onFocus={() => form.setActiveItem(null)}
      {...props}
    />
  )
})

export const FormErrors = observer(function FormErrors({ form, errorKeys }) {
  const messages = new Set(errorKeys.map(errorKey => form.errors.get(errorKey)?.message).filter(Boolean))
  return [...messages].map(message => (
    <InlineMessage key={message} tone='error'>
      {message}
    </InlineMessage>
  ))
})
