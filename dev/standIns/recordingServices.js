// Stand-ins for system features that only record their calls in plain properties.

export function createRecordingDevice() {
  const device = {
    appVersion: '1.0.0',
    regionCode: 'GB',
    colorScheme: 'system',
    isKeptAwake: false,
    isSplashScreenVisible: true,
    openedUrls: [],
    openSettingsCount: 0,

    async openSettings() {
      device.openSettingsCount += 1
    },
    async openUrl(url) {
      device.openedUrls.push(url)
    },
    setColorScheme(scheme) {
      device.colorScheme = scheme
    },
    async setKeepAwake(isAwake) {
      device.isKeptAwake = isAwake
    },
    hideSplashScreen() {
      device.isSplashScreenVisible = false
    },
  }
  return device
}

export function createRecordingHaptics() {
  const played = []
  return {
    played,
    playSelection() {
      played.push('selection')
    },
    playSuccess() {
      played.push('success')
    },
  }
}

export function createRecordingNotifications() {
  const notifications = {
    permission: { isAllowed: true, isExact: true },
    scheduled: [],
    openAlarmSettingsCount: 0,

    requestPermission: async () => notifications.permission,
    async schedule(notification) {
      notifications.scheduled = [...notifications.scheduled.filter(({ id }) => id !== notification.id), notification]
    },
    async cancel(id) {
      notifications.scheduled = notifications.scheduled.filter(notification => notification.id !== id)
    },
    async openAlarmSettings() {
      notifications.openAlarmSettingsCount += 1
    },
  }
  return notifications
}

/** `onShare({ name, mimeType, bytes })` is also called for a text, as a plain text file. */
export function createRecordingSharing(fileStorage, onShare) {
  const sharedFiles = []
  const sharedTexts = []
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(uri, { mimeType }) {
      const file = { uri, name: uri.split('/').pop(), mimeType, bytes: fileStorage.readUri(uri) }
      sharedFiles.push(file)
      onShare?.(file)
    },
    async shareText(text) {
      sharedTexts.push(text)
      onShare?.({ name: 'Shared text.txt', mimeType: 'text/plain', bytes: new TextEncoder().encode(text) })
    },
  }
}
