import { describeAcceptanceChecks } from '../apps/mobile/test/support/acceptanceChecks'
import { WEB_BUILD, suiteBrowser } from './testing/browser'

describeAcceptanceChecks({ launch: suiteBrowser(), webBuild: WEB_BUILD, hasPhotoPermission: false })
