import Eye from 'lucide-react-native/icons/eye'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { BottomBar, Button, Notice } from '@/components/ui'
import type { PublicProfile } from '@/hooks/api/use-public-profile'
import { publicProfileText } from '@/i18n/public-profile'
import { layout } from '@/theme'

import { ProfileDetails } from './ProfileDetails'
import { ProfileSummary } from './ProfileSummary'

interface OwnPetProfileProps {
  profile: PublicProfile
  onOpenPet: () => void
}

export function OwnPetProfile({ profile, onOpenPet }: OwnPetProfileProps): ReactNode {
  return (
    <>
      <ScrollView contentContainerStyle={[layout.screenPadding, layout.stack]}>
        <ProfileSummary profile={profile} />
        <ProfileDetails profile={profile} />
      </ScrollView>
      <BottomBar>
        <Notice icon={Eye} message={publicProfileText.ownPet.message} />
        <Button icon={PawPrint} label={publicProfileText.ownPet.action} onPress={onOpenPet} />
      </BottomBar>
    </>
  )
}
