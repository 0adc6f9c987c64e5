import { ConfirmButtons } from './ConfirmButtons'
import { Dialog } from './Dialog'

/** A Dialog that asks a question. `onConfirm` decides whether to close it. */
export function ConfirmDialog({ isOpen, title, message, onClose, ...buttonProps }) {
  return (
    <Dialog isOpen={isOpen} title={title} message={message} onClose={onClose}>
      <ConfirmButtons {...buttonProps} onCancel={onClose} />
    </Dialog>
  )
}
