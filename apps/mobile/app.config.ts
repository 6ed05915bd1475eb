import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import colors from './src/theme/colors.json'

const APP_ID = process.env.APP_ID ?? 'app.photovideo.studio'

const PICK_PHOTOS =
  'Choose the photos and videos that you want to animate or edit. Only those are uploaded.'
const SAVE_PHOTOS = 'Save the videos, pictures, GIFs and Live Photos that you make to your library.'

/** The "required reason" APIs that React Native and our Expo modules call. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1']
}

export default {
  name: 'Photo Video',
  slug: 'photovideo',
  scheme: 'photovideo',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // Inputs, prompts and purchases stay on the server under an anonymous id, to run the app.
      NSPrivacyCollectedDataTypes: ['PhotosorVideos', 'OtherUserContent', 'PurchaseHistory'].map(
        (type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality']
        })
      ),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons
      }))
    }
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: colors.page
    },
    // Drafts hold prompts and photos, which have no place in a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'com.google.android.c2dm.permission.RECEIVE'
    ]
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en', themeColor: colors.page },
  plugins: [
    './plugins/withoutRemoteWake',
    'expo-router',
    'expo-background-task',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: colors.page }
    ],
    [
      'expo-image-picker',
      { photosPermission: PICK_PHOTOS, cameraPermission: false, microphonePermission: false }
    ],
    [
      'expo-media-library',
      { photosPermission: PICK_PHOTOS, savePhotosPermission: SAVE_PHOTOS, granularPermissions: [] }
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: colors.accent }],
    ['expo-secure-store', { faceIDPermission: false }]
  ],
  experiments: { typedRoutes: true }
} satisfies ExpoConfig
