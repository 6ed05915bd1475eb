import { launchPhone } from './launchPhone'
import { describeAcceptanceChecks } from './support/acceptanceChecks'

describeAcceptanceChecks({ launch: launchPhone, hasPhotoPermission: true })
