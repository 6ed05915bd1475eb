import { describeAcceptanceChecks } from '../apps/mobile/test/support/acceptanceChecks'
import { WEB_BUILD, useBrowser } from './testing/browser'

describeAcceptanceChecks({ launch: useBrowser(), webBuild: WEB_BUILD, hasPhotoPermission: false })
