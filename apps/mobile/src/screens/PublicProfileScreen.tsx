import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactNode } from 'react'

import { FinderProfile } from '@/components/public-profile/FinderProfile'
import { OwnPetProfile } from '@/components/public-profile/OwnPetProfile'
import { Button, EmptyState, ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui'
import { usePublicProfile } from '@/hooks/api/use-public-profile'
import { publicProfileText } from '@/i18n/public-profile'
import { hasErrorStatus } from '@/lib/api/errors'
import type { ScreenProps } from '@/navigation/types'

export function PublicProfileScreen({
  navigation,
  route,
}: ScreenProps<'PublicProfile'>): ReactNode {
  const { data: profile, error, refetch } = usePublicProfile(route.params.code)

  function openSentThread(threadToken: string): void {
    // If the user left during the request, replace would remove another screen.
    if (navigation.isFocused()) navigation.replace('FinderThread', { threadToken })
  }

  function renderContent(): ReactNode {
    const { title, message, action } = publicProfileText.inactive
    if (hasErrorStatus(error, 404))
      return (
        <EmptyState icon={PawPrint} title={title} message={message}>
          <Button label={action} onPress={() => navigation.popTo('FoundPet')} />
        </EmptyState>
      )
    if (!profile && error) return <ErrorState error={error} onRetry={refetch} />
    if (!profile) return <Skeleton shape="photo" count={1} />
    const petId = profile.ownPetId
    if (petId)
      return (
        <OwnPetProfile
          profile={profile}
          onOpenPet={() => navigation.replace('PetDetail', { petId })}
        />
      )
    return <FinderProfile profile={profile} onSent={openSentThread} />
  }

  return (
    <Screen>
      <ScreenHeader title={publicProfileText.title} />
      {renderContent()}
    </Screen>
  )
}
