import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type PropsWithChildren, type ReactNode } from 'react'

import { BottomSheet, IconButton, ListGroup, ListRow } from '@/components/ui'
import { useSetAbuseReport } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import { getViewerRole, type Thread } from '@/lib/messaging/threads'
import { requestConfirmation } from '@/store/confirmation-store'

/** `children` appear in the sheet above the report row. */
export function ThreadMenu({ thread, children }: PropsWithChildren<{ thread: Thread }>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const report = useSetAbuseReport(thread)
  const isReported = thread.reportedBy.includes(getViewerRole(thread))

  async function toggleReport(): Promise<void> {
    setIsOpen(false)
    if (isReported) report.mutate(false)
    else if (await requestConfirmation(inboxText.reportDialog)) report.mutate(true)
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={inboxText.menu}
        isLoading={report.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={inboxText.menu} onClose={() => setIsOpen(false)}>
          {children}
          <ListGroup>
            <ListRow
              icon={Flag}
              label={isReported ? inboxText.undoReport : inboxText.report}
              description={isReported ? undefined : inboxText.reportDescription}
              isDestructive={!isReported}
              accessory={null}
              onPress={() => void toggleReport()}
            />
          </ListGroup>
        </BottomSheet>
      )}
    </>
  )
}
