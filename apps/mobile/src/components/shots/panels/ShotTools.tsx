import { whyNoFewerShots, whyNoMoreShots, type PlanCommand } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'
import { showDialog } from '@/services/dialogs'
import type { PlanEditor } from '../state/usePlanEditor'

interface Tool {
  icon: IconName
  title: string
  label: string
  command: PlanCommand
  /** Why it cannot be used now. It still answers a tap, to say so. */
  refusal: string | null
}

function toolsFor({ plan, selected: index }: PlanEditor): Tool[] {
  const shot = `shot ${index + 1}`
  return [
    {
      icon: 'arrow-left',
      title: 'Earlier',
      label: `Move ${shot} earlier`,
      command: { type: 'reorder', index, to: index - 1 },
      refusal: index === 0 ? 'This is the first shot already.' : null
    },
    {
      icon: 'arrow-right',
      title: 'Later',
      label: `Move ${shot} later`,
      command: { type: 'reorder', index, to: index + 1 },
      refusal: index === plan.length - 1 ? 'This is the last shot already.' : null
    },
    {
      icon: 'plus',
      title: 'Add',
      label: 'Add a shot',
      command: { type: 'add', index },
      refusal: whyNoMoreShots(plan)
    },
    {
      icon: 'copy-plus',
      title: 'Duplicate',
      label: `Duplicate ${shot}`,
      command: { type: 'duplicate', index },
      refusal: whyNoMoreShots(plan)
    },
    {
      icon: 'trash-2',
      title: 'Delete',
      label: `Delete ${shot}`,
      command: { type: 'delete', index },
      refusal: whyNoFewerShots(plan)
    }
  ]
}

export function ShotTools({ editor }: { editor: PlanEditor }): ReactElement {
  return (
    <View className="-mx-3 -mb-2 flex-row">
      {toolsFor(editor).map(({ icon, title, label, command, refusal }) => (
        <Pressable
          key={title}
          role="button"
          aria-label={label}
          accessibilityHint={refusal ?? undefined}
          onPress={() =>
            refusal ? void showDialog({ title: label, message: refusal }) : editor.run(command)
          }
          className="min-h-14 min-w-11 grow items-center justify-center gap-1 rounded-md active:bg-white/5"
        >
          <View className={cn(refusal && 'opacity-30')}>
            <Icon name={icon} size={20} color={command.type === 'delete' ? 'danger' : 'bright'} />
          </View>
          <Text variant="tiny" color={refusal ? 'muted' : 'bright'} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
