import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

// Quality 1 skips the picker's recompression; imageEditor encodes the JPEG that is stored.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 }

export const imagePicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync()
    if (!permission.granted) return { status: 'denied', uris: [] }
    return convertResult(await launchCameraAsync(IMAGE_OPTIONS))
  },

  /** The system photo picker needs no permission on either platform. */
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    return convertResult(result)
  },

  async getPendingPhotos() {
    return getUris(await getPendingResultAsync())
  },
}

function convertResult(result) {
  return { status: result.canceled ? 'cancelled' : 'picked', uris: getUris(result) }
}

/** `result` has no assets when it is null, a cancellation or an error record. */
function getUris(result) {
  return result?.assets?.map(asset => asset.uri) ?? []
}
