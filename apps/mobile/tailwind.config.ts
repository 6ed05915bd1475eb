import type { Config } from 'tailwindcss'
import { colors, radii } from './src/theme/tokens'

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  // The app is always dark; NativeWind's default, `media`, refuses a fixed scheme on the web.
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, px]) => [name, `${px}px`]))
    }
  }
} satisfies Config
