import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PushPrompt } from '@/components/notifications/PushPrompt'
import { PetAvatar } from '@/components/pets/PetAvatar'
import {
  Button,
  EmptyState,
  ErrorState,
  ListEntrance,
  ListGroup,
  Skeleton,
  Text,
} from '@/components/ui'
import { useInbox } from '@/hooks/api/use-inbox'
import { usePets } from '@/hooks/api/use-pets'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { inboxText } from '@/i18n/inbox'
import { layout } from '@/theme'

import { ThreadRow } from './ThreadRow'

export function InboxList(): ReactNode {
  const navigation = useNavigation()
  const { data: threads, error, refetch } = useInbox()
  const { pets = [] } = usePets()
  const refreshControl = usePullToRefresh(refetch)

  if (!threads && error) return <ErrorState error={error} onRetry={refetch} />
  if (!threads) return <Skeleton shape="disc" count={4} />
  if (threads.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={inboxText.emptyTitle}
        message={inboxText.emptyMessage}
      >
        <Button
          variant="outlined"
          label={inboxText.emptyAction}
          onPress={() => navigation.navigate('Tabs', { screen: 'MyPets' })}
        />
      </EmptyState>
    )
  }

  const petIds = [...new Set(threads.map(thread => thread.petId))]
  return (
    <FlashList
      data={petIds.flatMap(petId => pets.filter(pet => pet.id === petId))}
      keyExtractor={pet => pet.id}
      contentContainerStyle={layout.screenPadding}
      refreshControl={refreshControl}
      ListFooterComponent={<PushPrompt explainsDenial />}
      renderItem={({ item: pet, index }) => (
        <ListEntrance index={index}>
          <View style={layout.stack}>
            <View style={layout.row}>
              <PetAvatar pet={pet} />
              <Text role="heading" variant="subtitle" style={layout.shrink}>
                {pet.name}
              </Text>
            </View>
            <ListGroup>
              {threads
                .filter(thread => thread.petId === pet.id)
                .map(thread => (
                  <ThreadRow key={thread.id} thread={thread} />
                ))}
            </ListGroup>
          </View>
        </ListEntrance>
      )}
    />
  )
}
