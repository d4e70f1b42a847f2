import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import { useLiveUpdates } from '@/hooks/use-live-updates'
import { usePushRegistration } from '@/hooks/use-push'
import { useTimeZoneSync } from '@/hooks/use-time-zone-sync'
import { useVetPrefetch } from '@/hooks/use-vet-prefetch'
import { AccountScreen } from '@/screens/AccountScreen'
import { InboxScreen } from '@/screens/InboxScreen'
import { LostNearbyScreen } from '@/screens/LostNearbyScreen'
import { MyPetsScreen } from '@/screens/MyPetsScreen'

import { TabBar } from './TabBar'
import type { TabParamList } from './types'
import { useNotificationTaps } from './use-notification-taps'

const Tabs = createBottomTabNavigator<TabParamList>()

/** Mounted for the whole session, so it also runs the session's subscriptions. */
export function TabNavigator(): ReactNode {
  useLiveUpdates()
  useVetPrefetch()
  usePushRegistration()
  useTimeZoneSync()
  useNotificationTaps()

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="MyPets" component={MyPetsScreen} />
      <Tabs.Screen name="LostNearby" component={LostNearbyScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  )
}
