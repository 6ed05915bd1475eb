import palette from './colors.json'

/**
 * Each is also a Tailwind colour: `bg-panel`, `text-muted`, `border-line`. `ink` goes on an accent or
 * bright fill. They are JSON because the app config, which cannot import TypeScript, reads them too.
 */
export const colors = palette
export type ColorName = keyof typeof colors

/** Tailwind's `rounded-sm` to `rounded-xl`. */
export const radii = { sm: 6, md: 10, lg: 14, xl: 18 } as const

export const layout = {
  pagePadding: 20,
  blockGap: 17,
  /** Tablets and desktop browsers get a centred column. */
  maxWidth: 560
} as const
