import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { AccountFooter } from '@/components/account/AccountFooter'
import { AlertSettings } from '@/components/account/AlertSettings'
import { ChangePasswordRow } from '@/components/account/ChangePasswordRow'
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow'
import { DistanceUnitSetting } from '@/components/account/DistanceUnitSetting'
import { ExportRow } from '@/components/account/ExportRow'
import { ProfileCard } from '@/components/account/ProfileCard'
import { SignOutRow } from '@/components/account/SignOutRow'
import { TabHeader } from '@/components/tabs/TabHeader'
import { ErrorState, ListGroup, Screen, Skeleton } from '@/components/ui'
import { useAccount } from '@/hooks/api/use-account'
import { accountText } from '@/i18n/account'
import { commonText } from '@/i18n/common'
import { layout, spacing } from '@/theme'

/** Keeps sign-out reachable while there is no account to show. */
function AccountFallback({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <View style={styles.fallback}>{children}</View>
      <View style={layout.screenPadding}>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </View>
    </>
  )
}

function AccountContent(): ReactNode {
  const { data: account, error, refetch } = useAccount()
  if (!account)
    return (
      <AccountFallback>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton shape="disc" count={3} />
        )}
      </AccountFallback>
    )
  return (
    <ScrollView contentContainerStyle={[layout.screenPadding, styles.sections]}>
      <ProfileCard account={account} />
      <AlertSettings account={account} />
      <DistanceUnitSetting unit={account.distanceUnit} />
      <ListGroup title={accountText.yourData}>
        <ChangePasswordRow email={account.email} />
        <ExportRow />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <DeleteAccountRow />
      </ListGroup>
      <AccountFooter />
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

const styles = StyleSheet.create({
  fallback: { flex: 1, overflow: 'hidden' },
  sections: { gap: spacing.lg },
})
