import { LIMITS } from '@photovideo/domain'
import { useMutation, useQuery } from '@tanstack/react-query'
import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/Card'
import { Page } from '@/components/ui/Page'
import { Row } from '@/components/ui/Row'
import { Spinner } from '@/components/ui/Spinner'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { Text } from '@/components/ui/Text'
import { alertPermission } from '@/services/alerts'
import { clearCache, confirmDeleteEverything } from '@/services/deleting'
import { showDialog } from '@/services/dialogs'
import { setNotifications } from '@/services/notifications'
import { useSettings } from '@/services/settings'
import { DefaultsGroup } from './DefaultsGroup'

function NotificationsRow(): ReactElement {
  const { notifications } = useSettings()
  const permission = useQuery({
    queryKey: ['alertPermission'],
    queryFn: alertPermission,
    networkMode: 'always'
  })
  return (
    <SwitchRow
      icon="bell"
      title="Notifications"
      detail="When a job finishes"
      value={notifications && permission.data !== 'denied'}
      onChange={(wanted) => void setNotifications(wanted).then(() => permission.refetch())}
    />
  )
}

async function deleteEverything(): Promise<void> {
  if (await confirmDeleteEverything()) {
    void showDialog({
      title: 'Your data is deleted',
      message: 'Your credits and plan are still here.'
    })
  }
}

export function SettingsScreen(): ReactElement {
  const clearing = useMutation({ mutationFn: clearCache })
  const deleting = useMutation({ mutationFn: deleteEverything })
  return (
    <Page back title="Settings">
      <DefaultsGroup />
      <Group caption="This device">
        <NotificationsRow />
        <Row
          icon="eraser"
          title="Clear cache"
          detail="Drafts and results are kept"
          trailing={
            clearing.isPending ? (
              <Spinner />
            ) : clearing.data ? (
              <Badge tone="success" label="Cleared" />
            ) : null
          }
          onPress={() => clearing.mutate()}
        />
      </Group>
      <Group caption="About">
        <Row
          icon="shield-check"
          title="No account, no tracking"
          detail={`Uploads and results are removed from the server after ${LIMITS.retentionDays} days.`}
        />
        <Row icon="info" title="Version" value={Constants.expoConfig?.version} />
      </Group>
      <View className="gap-2">
        <Button
          variant="ghost"
          color="danger"
          icon="trash-2"
          title="Delete all my data"
          className="bg-danger/10"
          busy={deleting.isPending}
          onPress={() => deleting.mutate()}
        />
        <Text variant="meta" className="text-center">
          Your credits and plan are kept.
        </Text>
      </View>
    </Page>
  )
}
