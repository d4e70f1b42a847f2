import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import type { ReactNode } from 'react'

import { BottomSheet, ListGroup, ListRow } from '@/components/ui'
import { galleryText } from '@/i18n/gallery'
import { listMoves } from '@/lib/photos/order'

const MOVE_ICONS = {
  start: ArrowUpToLine,
  earlier: ArrowLeft,
  later: ArrowRight,
  end: ArrowDownToLine,
}

interface MoveSheetProps {
  index: number
  totalCount: number
  onMove: (fromIndex: number, toIndex: number) => void
  onClose: () => void
}

export function MoveSheet({ index, totalCount, onMove, onClose }: MoveSheetProps): ReactNode {
  return (
    <BottomSheet title={galleryText.moveTitle(index)} onClose={onClose}>
      <ListGroup>
        {listMoves(index, totalCount).map(({ name, toIndex }) => (
          <ListRow
            key={name}
            icon={MOVE_ICONS[name]}
            label={galleryText.moves[name]}
            accessory={null}
            onPress={() => {
              onMove(index, toIndex)
              onClose()
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  )
}
