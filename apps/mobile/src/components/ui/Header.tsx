import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** A screen opened from a link or a notification has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export interface HeaderProps {
  title: string
  subtitle?: string
  back?: boolean
  right?: ReactNode
}

export function Header({ title, subtitle, back, right }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-5 py-1">
      {back && (
        <IconButton
          icon="chevron-left"
          size={24}
          label="Back"
          onPress={goBack}
          className="-ml-3.5"
        />
      )}
      <View className="flex-1">
        <Text variant="title" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="meta" numberOfLines={1} className="text-[13px]">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  )
}
