import { useNavigation } from '@react-navigation/native'
import Printer from 'lucide-react-native/icons/printer'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui'
import { posterText } from '@/i18n/posters'
import type { Pet } from '@/lib/api/types'
import { buildPosterContent } from '@/lib/poster-content'
import { layout } from '@/theme'

import { ShareReportSheet } from './ShareReportSheet'

export function LostShareActions({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (!pet.lostReport) return null

  return (
    <View style={layout.wrap}>
      <Button
        isCompact
        variant="tonal"
        icon={Share2}
        label={posterText.share}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <Button
        isCompact
        variant="tonal"
        icon={Printer}
        label={posterText.poster}
        onPress={() => navigation.navigate('Poster', { petId: pet.id })}
        style={styles.button}
      />
      {isSheetOpen && (
        <ShareReportSheet
          content={buildPosterContent(pet, pet.lostReport)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } })
