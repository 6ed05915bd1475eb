import type { ExpoConfig } from 'expo/config'

export default {
  name: 'Photo Video',
  slug: 'photovideo',
  scheme: 'photovideo',
  version: '0.1.0',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true }
} satisfies ExpoConfig
