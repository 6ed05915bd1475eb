import type { ReactElement } from 'react'
import { Platform, Switch, View } from 'react-native'
import { colors } from '@/theme'
import { Row, type RowProps } from './Row'

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'disabled' | 'className'
> {
  value: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch, which gives a thumb far more than the native control to hit. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          {Platform.OS === 'web' ? (
            // The browser's switch holds a focusable input, which may not sit inside another control.
            <View
              className={`h-[30px] w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-accent' : 'bg-line'}`}
            >
              <View className="h-6 w-6 rounded-full bg-bright" />
            </View>
          ) : (
            <Switch
              value={value}
              trackColor={{ true: colors.accent, false: colors.line }}
              thumbColor={colors.bright}
              ios_backgroundColor={colors.line}
            />
          )}
        </View>
      }
    />
  )
}
