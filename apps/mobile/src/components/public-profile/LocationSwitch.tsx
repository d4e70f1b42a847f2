import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PermissionNotice, SwitchRow } from '@/components/ui'
import type { LocationSharing } from '@/hooks/use-location-sharing'
import { publicProfileText } from '@/i18n/public-profile'
import { spacing } from '@/theme'

export function LocationSwitch({ location }: { location: LocationSharing }): ReactNode {
  const { label, permissionDenied } = publicProfileText.location
  return (
    <>
      <SwitchRow
        icon={MapPin}
        label={label}
        description={location.statusText}
        isOn={location.isOn}
        onChange={location.setIsOn}
      />
      {location.isDenied && (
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
