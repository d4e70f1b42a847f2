import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { ProfileCard } from '@/components/account/ProfileCard'
import { SignOutRow } from '@/components/account/SignOutRow'
import { ErrorState, ListGroup, Screen, Skeleton, TabHeader } from '@/components/ui'
import { useAccount } from '@/hooks/api/use-account'
import { accountText } from '@/i18n/account'
import { commonText } from '@/i18n/common'
import { layout } from '@/theme'

function AccountContent(): ReactNode {
  const { data: account, error, refetch } = useAccount()
  if (!account && error) return <ErrorState error={error} onRetry={refetch} />
  if (!account) return <Skeleton shape="disc" count={3} />
  return (
    <ScrollView contentContainerStyle={[layout.screenPadding, layout.stack]}>
      <ProfileCard account={account} />
      <ListGroup title={accountText.yourData}>
        <SignOutRow />
      </ListGroup>
    </ScrollView>
  )
}

export function AccountScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={commonText.tabs.Account} />
      <AccountContent />
    </Screen>
  )
}
