import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { PublicPetPicture, type PublicPet } from '@/components/public-profile/PublicPetPicture'
import { radii } from '@/theme'

export function FinderThreadAvatar({ thread }: { thread: PublicPet }): ReactNode {
  return <PublicPetPicture pet={thread} photoWidth={160} iconSize={22} style={styles.avatar} />
}

const styles = StyleSheet.create({ avatar: { width: 40, height: 40, borderRadius: radii.full } })
