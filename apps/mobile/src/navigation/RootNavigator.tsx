import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'

import { useIsModalOpen } from '@/hooks/use-modal-behavior'
import { useSessionState } from '@/providers/SessionProvider'
import { FinderThreadScreen } from '@/screens/FinderThreadScreen'
import { ClinicFormScreen } from '@/screens/ClinicFormScreen'
import { FoundPetScreen } from '@/screens/FoundPetScreen'
import { PetDetailScreen } from '@/screens/PetDetailScreen'
import { PetFormScreen } from '@/screens/PetFormScreen'
import { PosterScreen } from '@/screens/PosterScreen'
import { PublicProfileScreen } from '@/screens/PublicProfileScreen'
import { ReportLostScreen } from '@/screens/ReportLostScreen'
import { ReplyNotificationScreen } from '@/screens/ReplyNotificationScreen'
import { RequestCodeScreen } from '@/screens/RequestCodeScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { ThreadScreen } from '@/screens/ThreadScreen'
import { UnsentChangesScreen } from '@/screens/UnsentChangesScreen'
import { VerifyCodeScreen } from '@/screens/VerifyCodeScreen'
import { VetRecordFormScreen } from '@/screens/VetRecordFormScreen'
import { WelcomeScreen } from '@/screens/WelcomeScreen'
import { layout, useAppTheme } from '@/theme'

import { TabNavigator } from './TabNavigator'
import { TagLinkDispatcher } from './tag-links'
import type { StackParamList } from './types'

const Stack = createNativeStackNavigator<StackParamList>()
// iOS 26 goes back on a swipe from anywhere, which competes with a slider or a dragged photo.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false }

function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme()
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark]
  )
}

export function RootNavigator(): ReactNode {
  const { session } = useSessionState()
  const theme = useNavigationTheme()
  const isModalOpen = useIsModalOpen()

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* Sheets render here, inside the session's and the navigation's contexts. */}
      <Portal.Host>
        <View aria-hidden={isModalOpen} collapsable={false} style={layout.fill}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {session ? (
              <>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen
                  name="ReportLost"
                  component={ReportLostScreen}
                  options={EDGE_SWIPE_OPTIONS}
                />
                <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
                <Stack.Screen name="PetForm" component={PetFormScreen} />
                <Stack.Screen name="ClinicForm" component={ClinicFormScreen} />
                <Stack.Screen name="VetRecordForm" component={VetRecordFormScreen} />
                <Stack.Screen
                  name="PetDetail"
                  component={PetDetailScreen}
                  options={EDGE_SWIPE_OPTIONS}
                />
                <Stack.Screen name="Poster" component={PosterScreen} />
                <Stack.Screen name="Thread" component={ThreadScreen} />
                <Stack.Screen name="ReplyNotification" component={ReplyNotificationScreen} />
              </>
            ) : (
              <>
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
                <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
              </>
            )}
            <Stack.Screen name="FinderThread" component={FinderThreadScreen} />
            <Stack.Screen name="FoundPet" component={FoundPetScreen} />
            <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
          </Stack.Navigator>
          <TagLinkDispatcher />
        </View>
      </Portal.Host>
    </NavigationContainer>
  )
}
