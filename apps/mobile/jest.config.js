/** Packages whose native half cannot run here, each replaced by a file in test/fakes. */
const FAKES = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  'expo-background-task': 'backgroundTask',
  'expo-clipboard': 'clipboard',
  'expo-crypto': 'crypto',
  'expo-image-manipulator': 'imageManipulator',
  'expo-image-picker': 'imagePicker',
  'expo-media-library': 'mediaLibrary',
  'expo-notifications': 'notifications',
  'expo-secure-store': 'secureStore',
  'expo-task-manager': 'backgroundTask',
  'expo-video': 'video'
}

const project = (platform, testMatch, leftToTheOther) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: [`/test/${leftToTheOther}.test`],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/jest/transformer.js', { platform }] },
  runtime: '<rootDir>/test/jest/runtime.js',
  testEnvironment: '<rootDir>/test/jest/environment.js',
  setupFiles: [
    '<rootDir>/test/jest/renders.ts',
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/jest/nativeModules.js'
  ],
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(FAKES).map(([name, fake]) => [`^${name}$`, `<rootDir>/test/fakes/${fake}.ts`])
    ),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '\\.css$': '<rootDir>/test/jest/stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1'
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
})

// Pure logic (`.ts`) is the same everywhere, so it runs once; screens (`.tsx`) run for each platform.
// Two long suites have no code that differs by platform, so each platform takes one.
module.exports = {
  projects: [
    project('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'], 'resilience'),
    project('android', ['<rootDir>/{src,test}/**/*.test.tsx'], 'composer')
  ],
  globalSetup: '<rootDir>/test/support/startServerHost.mjs',
  testTimeout: 300_000
}
