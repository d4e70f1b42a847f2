import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'

import { BottomBar, Button, Notice } from '@/components/ui'
import { useSetAbuseReport } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import { getViewerRole, type Thread } from '@/lib/messaging/threads'

export function ClosedThreadBar({ thread }: { thread: Thread }): ReactNode {
  const report = useSetAbuseReport(thread)
  return (
    <BottomBar>
      <Notice icon={Flag} message={inboxText.closed} />
      {thread.reportedBy.includes(getViewerRole(thread)) && (
        <Button
          isCompact
          variant="outlined"
          label={inboxText.undoReport}
          isLoading={report.isPending}
          onPress={() => report.mutate(false)}
        />
      )}
    </BottomBar>
  )
}
