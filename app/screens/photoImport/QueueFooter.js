import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { Button } from '../../components/core/Button'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'

export const QueueFooter = observer(function QueueFooter({ onReview }) {
  const navigation = useNavigation()
  const { readyJobs, photos } = useStore().imports
  return (
    <ScreenFooter>
      {readyJobs.length > 0 ? (
        <Button title={`Review ${formatCount(readyJobs.length, 'recipe')}`} onPress={() => onReview(readyJobs[0])} />
      ) : (
        <Button
          variant='secondary'
          title={photos.progress ? 'Review later' : 'Done'}
          onPress={() => navigation.goBack()}
        />
      )}
    </ScreenFooter>
  )
})
