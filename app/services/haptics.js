import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

// Feedback is optional: a device without a vibration motor must not fail the action that it accompanies.
function ignoreError() {}

export const haptics = {
  playSelection() {
    selectionAsync().catch(ignoreError)
  },

  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError)
  },
}
