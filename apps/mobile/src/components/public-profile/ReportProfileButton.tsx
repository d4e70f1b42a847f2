import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactNode } from 'react'

import { BottomSheet, Button } from '@/components/ui'
import { publicProfileText } from '@/i18n/public-profile'

import { ReportProfileForm } from './ReportProfileForm'

export function ReportProfileButton({ code }: { code: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { title } = publicProfileText.report
  return (
    <>
      <Button
        isCompact
        variant="text"
        icon={Flag}
        label={title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <ReportProfileForm code={code} onSent={() => setIsSheetOpen(false)} />
        </BottomSheet>
      )}
    </>
  )
}
