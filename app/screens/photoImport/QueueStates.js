import { useNavigation } from '@react-navigation/native'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { useServices } from '../../context/StoreContext'

function GalleryButton({ onAddPhotos }) {
  return (
    <Button
      variant='secondary'
      icon='image-multiple-outline'
      title='Choose photos'
      onPress={() => onAddPhotos('gallery')}
    />
  )
}

export function EmptyQueueState({ onAddPhotos }) {
  return (
    <EmptyState
      icon='book-open-page-variant-outline'
      tint='red'
      title='One photo, one recipe'
      message='Lay the page flat in good light and fit all of it in the frame.'
    >
      <Button icon='camera-outline' title='Take a photo' onPress={() => onAddPhotos('camera')} />
      <GalleryButton onAddPhotos={onAddPhotos} />
    </EmptyState>
  )
}

export function CameraDeniedState({ onAddPhotos }) {
  const navigation = useNavigation()
  const { device } = useServices()
  return (
    <EmptyState
      icon='camera-off-outline'
      title='Pipkin needs the camera'
      message='Allow it in Settings to read a printed recipe. Your photos never leave this phone.'
    >
      <Button title='Open Settings' onPress={() => device.openSettings()} />
      <GalleryButton onAddPhotos={onAddPhotos} />
      <Button variant='text' title='Enter manually' onPress={() => navigation.replace('Editor')} />
    </EmptyState>
  )
}
