import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import { Text } from './Text'

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn('rounded-2xl bg-panel p-4', className)} {...props} />
}

interface GroupProps {
  caption?: string
  children: ReactNode
}

/** Rows on one outlined panel, with a line between each two. */
export function Group({ caption, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      {!!caption && (
        <Text variant="caption" role="heading">
          {caption}
        </Text>
      )}
      <View className="rounded-xl border border-line bg-panel px-4">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && <View className="h-px bg-line" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
