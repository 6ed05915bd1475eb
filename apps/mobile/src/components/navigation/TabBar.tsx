import { isUnfinished } from '@photovideo/domain'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useJobs } from '@/hooks/useJobs'
import { layout } from '@/theme'

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'house' },
  { route: 'activity', label: 'Activity', icon: 'activity' },
  { route: 'library', label: 'Library', icon: 'layout-grid' }
]

function UnfinishedCount(): ReactElement | null {
  const count = useJobs().filter((job) => isUnfinished(job.status)).length
  if (count === 0) return null
  return (
    <View className="absolute -top-1.5 left-4 min-w-[18px] items-center rounded-full bg-accent px-1 py-0.5">
      <Text variant="tiny" color="ink" maxFontSizeMultiplier={1} className="font-bold">
        {count}
      </Text>
    </View>
  )
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name
  return (
    <View
      role="navigation"
      className="border-t border-line bg-page px-2 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View
        role="tablist"
        className="w-full flex-row self-center"
        style={{ maxWidth: layout.maxWidth }}
      >
        {TABS.map(({ route, label, icon }) => {
          const color = route === current ? 'accent' : 'muted'
          return (
            <Pressable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={route === current}
              onPress={() => navigation.navigate(route)}
              className="min-h-14 flex-1 items-center justify-center gap-1 active:opacity-60"
            >
              <View>
                <Icon name={icon} size={23} color={color} />
                {route === 'activity' && <UnfinishedCount />}
              </View>
              <Text variant="tiny" color={color} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
