import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { PetPicture } from '@/components/pets/PetPicture'
import type { FinderThread } from '@/lib/messages'
import { useServices } from '@/providers/ServicesProvider'
import { radii } from '@/theme'

interface FinderThreadAvatarProps {
  thread: Pick<FinderThread, 'photoPath' | 'species'>
}

export function FinderThreadAvatar({ thread }: FinderThreadAvatarProps): ReactNode {
  const { http } = useServices()
  const source = thread.photoPath ? { uri: `${http.baseUrl}${thread.photoPath}?w=160` } : null
  return <PetPicture source={source} species={thread.species} iconSize={22} style={styles.avatar} />
}

const styles = StyleSheet.create({ avatar: { width: 40, height: 40, borderRadius: radii.full } })
