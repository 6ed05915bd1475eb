import { shotsToRedo, sumSeconds, type Job, type Shot } from '@photovideo/domain'
import { useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useOnline } from '@/hooks/useOnline'
import { useWallet } from '@/hooks/useWallet'
import { formatCredits } from '@/lib/credits'
import { confirmAction } from '@/services/dialogs'
import { nameShots } from '../model/describe'
import { useFilm, type FilmSetting } from '../state/useFilm'
import { useRetake } from '../state/useRetake'
import { ShotFields } from './ShotFields'

interface RetakeSheetProps {
  job: Job
  original: readonly Shot[]
  index: number
  setting: FilmSetting
  onStarted(retake: Job): void
  onClose(): void
}

function describeCharge(plan: readonly Shot[], index: number): string {
  const redone = shotsToRedo(plan, index)
  const seconds = sumSeconds(redone.map((at) => plan[at]!))
  const followers = redone.slice(1)
  if (followers.length === 0) return `You pay for this shot's ${seconds} s only.`
  const verb = followers.length > 1 ? 'continue' : 'continues'
  return `You pay for ${seconds} s: this shot, and ${nameShots(followers)}, which ${verb} from it.`
}

export function RetakeSheet(props: RetakeSheetProps): ReactElement {
  const { job, original, index, setting, onStarted, onClose } = props
  const retake = useRetake(job, original, index, setting, onStarted)
  const { plan, photo, price, changed } = retake
  const film = useFilm(plan, setting)
  const online = useOnline()
  const wallet = useWallet()
  // A sheet would cover the Store; it steps aside, and returns with its changes.
  const focused = useIsFocused()

  function obstacle(): string | null {
    if (!online) return "You're offline."
    if (!setting.model.enabled) return `${setting.model.label} is unavailable just now.`
    const repeats = setting.model.kind === 'builtIn' && !changed
    return repeats ? 'Change something first, or it would come out the same.' : null
  }

  async function close(): Promise<void> {
    const question = {
      title: 'Discard your changes?',
      message: 'This shot has not been retaken.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing'
    }
    if (!changed || (await confirmAction(question))) onClose()
  }

  const hint = obstacle()
  return (
    <Sheet
      visible={focused}
      onClose={() => void close()}
      title={`Retake shot ${index + 1}`}
      subtitle={describeCharge(plan, index)}
      footer={
        <>
          <Text variant="meta" className="text-center" aria-live="polite">
            {hint ??
              `This version is kept.${wallet ? ` You have ${formatCredits(wallet.credits)}.` : ''}`}
          </Text>
          <Button
            variant="accent"
            title={`Retake · ${formatCredits(price)}`}
            disabled={hint !== null}
            busy={retake.sending}
            onPress={retake.send}
          />
        </>
      }
    >
      <ShotFields
        {...{ plan, index, film, setting, photo }}
        retimes={false}
        onCommand={retake.run}
      />
    </Sheet>
  )
}
