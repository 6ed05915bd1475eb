/** Each is also a Tailwind colour: `bg-panel`, `text-muted`, `border-line`. */
export const colors = {
  page: '#0b0d12',
  panel: '#171b23',
  raised: '#232936',
  line: '#303847',
  bright: '#f3f5fa',
  muted: '#acb6c9',
  accent: '#38bdf8',
  sky: '#70d5ff',
  /** Text and icons on an accent or bright fill. */
  ink: '#071b28',
  danger: '#ff8d9a',
  success: '#7dddb0',
  warning: '#f59e0b'
} as const
export type ColorName = keyof typeof colors

/** Tailwind's `rounded-sm` to `rounded-xl`. */
export const radii = { sm: 6, md: 10, lg: 14, xl: 18 } as const

export const layout = {
  pagePadding: 20,
  blockGap: 17,
  /** Tablets and desktop browsers get a centred column. */
  maxWidth: 560
} as const
