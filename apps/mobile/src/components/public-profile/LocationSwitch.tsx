import type { UseMutationResult } from '@tanstack/react-query'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PermissionNotice, SwitchRow } from '@/components/ui'
import { useAnnouncement } from '@/hooks/use-announcement'
import { publicProfileText } from '@/i18n/public-profile'
import type { Coordinates } from '@/services/location'
import { PermissionDeniedError } from '@/services/permissions'
import { spacing } from '@/theme'

export type LocationRequest = UseMutationResult<Coordinates, Error, void>

/** Turns itself off after a failure, so that one tap retries. */
export function LocationSwitch({ request }: { request: LocationRequest }): ReactNode {
  const { label, statuses, permissionDenied } = publicProfileText.location
  useAnnouncement(statuses[request.status])
  return (
    <>
      <SwitchRow
        icon={MapPin}
        label={label}
        description={statuses[request.status]}
        isOn={request.isPending || request.isSuccess}
        onChange={isOn => (isOn ? request.mutate() : request.reset())}
      />
      {request.error instanceof PermissionDeniedError && (
        <View style={styles.notice}>
          <PermissionNotice message={permissionDenied} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
