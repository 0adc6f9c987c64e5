import { useScrollToTop } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useRef } from 'react'

import { List } from '../../components/core/List'
import { TabScreen, TabTitle } from '../../components/core/TabScreen'
import { useStore } from '../../context/StoreContext'
import { MONTH_NAMES } from '../../domain/seasons'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { EmptyLibrary } from './EmptyLibrary'
import { HomeSection } from './HomeSection'
import { ImportBanner } from './ImportBanner'

const renderSection = ({ item }) => <HomeSection section={item} />

export const HomeScreen = observer(function HomeScreen() {
  const { calendar, home } = useStore()
  const paddingBottom = useTabBarInset()
  const listRef = useRef(null)
  useScrollToTop(listRef)

  return (
    <TabScreen>
      <List
        ref={listRef}
        data={home.sections}
        keyExtractor={section => section.key}
        renderItem={renderSection}
        ListHeaderComponent={
          <>
            <TabTitle overline='What to cook in' title={MONTH_NAMES[calendar.today.month - 1]} />
            <ImportBanner />
          </>
        }
        ListEmptyComponent={EmptyLibrary}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </TabScreen>
  )
})
