import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'

import { layout } from '@/theme'

import { Card } from './Card'
import { Text } from './Text'

/** A card with a divider between each two of its children. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      {title && (
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {title}
        </Text>
      )}
      <Card hasPadding={false}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider bold />}
              {child}
            </Fragment>
          ))}
      </Card>
    </View>
  )
}
