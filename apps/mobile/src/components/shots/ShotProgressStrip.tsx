import { isUnfinished, type Job } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { describeProgress } from './model/describe'

/** A job's shots, each as wide as it is long and as full as it is finished. */
export function ShotProgressStrip({ job }: { job: Job }): ReactElement | null {
  const { shotPlan, status } = job
  if (!shotPlan) return null
  const shotProgress = shotPlan.map((_, index) => {
    const progress = status === 'succeeded' ? 100 : (job.shotProgress[index] ?? 0)
    // Of a failed job, only whole shots are kept.
    return progress >= 100 || isUnfinished(status) ? progress : 0
  })
  const line = describeProgress({ status, shotProgress })
  return (
    <View className="gap-1.5">
      <Text variant="meta">
        {job.retakenShot === null ? line : `Retake of shot ${job.retakenShot + 1} · ${line}`}
      </Text>
      <View className="flex-row gap-[3px]">
        {shotProgress.map((progress, index) => (
          <View
            key={index}
            accessible
            role="progressbar"
            aria-label={`Shot ${index + 1}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={progress}
            className="h-5 min-w-5 basis-0 justify-center overflow-hidden rounded-sm bg-raised"
            style={{ flexGrow: shotPlan[index]!.seconds }}
          >
            <View
              className={`absolute h-full ${progress >= 100 ? 'bg-success/25' : 'bg-accent/40'}`}
              style={{ width: `${progress}%` }}
            />
            <Text
              variant="tiny"
              color={progress >= 100 ? 'success' : 'bright'}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}
