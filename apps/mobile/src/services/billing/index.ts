import { newId } from '@/lib/ids'
import { confirmAction } from '../dialogs'
import { readSecret, writeSecret } from '../secrets'
import type { Billing } from './billing'
import { createLocalBilling } from './localBilling'

// Apart from the app's data, as a real store's records are: iOS keeps the keychain over a reinstall.
const SALES_KEY = 'testStore.v1'

export const billing: Billing = createLocalBilling({
  read: () => readSecret(SALES_KEY),
  write: (text) => writeSecret(SALES_KEY, text),
  confirm: ({ title, price, subscription }) =>
    confirmAction({
      title: 'Test purchase',
      message: `${title}${subscription ? ' plan' : ''} for ${price}. This is a simulation: no money is taken.`,
      confirmLabel: 'Confirm'
    }),
  newId
})
