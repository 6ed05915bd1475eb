import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Badge } from '@/components/ui/Badge'
import { goBack } from '@/components/ui/Header'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useStore } from '@/hooks/useStore'
import { formatCredits } from '@/lib/credits'
import { billing } from '@/services/billing'
import type { StoreProduct } from '@/services/billing/billing'
import { buy, pendingPurchases, restorePurchases } from '@/services/billing/purchases'
import { showDialog, showError } from '@/services/dialogs'
import { BalanceCard } from './BalanceCard'
import { CreditHistory } from './CreditHistory'
import type { OfferProps } from './offer'
import { Packs } from './Packs'
import { Plans } from './Plans'
import { useStoreData } from './useStoreData'

type Outcome = Awaited<ReturnType<typeof buy>>

function announceRestored(count: number): void {
  void showDialog(
    count > 0
      ? {
          title: 'Purchases restored',
          message: 'Your plan and remaining credits are on this device.'
        }
      : { title: 'Nothing to restore', message: 'The store has no earlier purchases for you.' }
  )
}

function PurchaseNotice({
  outcome,
  product
}: {
  outcome?: Outcome
  product?: StoreProduct
}): ReactElement | null {
  const pending = useStore(pendingPurchases, (receipts) => receipts.length)
  if (pending > 0) {
    return (
      <Banner
        tone="warning"
        icon="clock"
        title={pending === 1 ? 'Purchase pending' : `${pending} purchases pending`}
        message="It is kept on this device, and completes by itself once the server answers."
      />
    )
  }
  if (outcome !== 'granted' || !product) return null
  return (
    <>
      <Banner
        tone="success"
        title="Purchase complete"
        message={`${formatCredits(product.credits)} added${product.subscription ? '. 4K and long videos are unlocked' : ''}.`}
      />
      <Button variant="accent" title="Continue" onPress={goBack} />
    </>
  )
}

export function StoreScreen(): ReactElement {
  const { products, entitlement, details, detailsFailed, reloadDetails } = useStoreData()
  const hasPlan = useHasPlan()
  const hasPending = useStore(pendingPurchases, (receipts) => receipts.length > 0)
  const purchase = useMutation({
    mutationFn: (product: StoreProduct) => buy(product.id),
    onError: (error) => void showError('Nothing was bought', error)
  })
  const restore = useMutation({
    mutationFn: restorePurchases,
    onSuccess: announceRestored,
    onError: (error) => void showError("Couldn't restore purchases", error)
  })

  const closed = billing.simulated && details?.acceptsTestPurchases === false
  const unrestored =
    !!details &&
    !hasPlan &&
    !hasPending &&
    !purchase.isPending &&
    !!entitlement &&
    entitlement.plan !== 'none'
  const offer: OfferProps = {
    products,
    buyingId: purchase.isPending ? purchase.variables.id : undefined,
    disabled: closed || purchase.isPending,
    onBuy: purchase.mutate
  }

  return (
    <Page
      back
      title="Store"
      right={
        billing.simulated && <Badge tone="warning" icon="flask-conical" label="Test purchases" />
      }
      footer={
        (hasPending || purchase.data === 'granted') && (
          <PurchaseNotice outcome={purchase.data} product={purchase.variables} />
        )
      }
    >
      <OfflineBanner message="A purchase made now stays pending until the network returns." />
      {closed && (
        <Banner
          tone="warning"
          title="Purchases are off"
          message="This server does not accept test purchases, so nothing can be bought here."
        />
      )}
      {unrestored && !closed && (
        <Banner
          title="You bought a plan earlier"
          message="Restore it instead of buying it again."
          action={{
            title: 'Restore my plan',
            busy: restore.isPending,
            onPress: () => restore.mutate()
          }}
        />
      )}
      <BalanceCard />
      <Plans {...offer} />
      <Packs {...offer} />
      <Button
        variant="outline"
        icon="rotate-ccw"
        title="Restore purchases"
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <CreditHistory history={details?.history} failed={detailsFailed} onRetry={reloadDetails} />
    </Page>
  )
}
