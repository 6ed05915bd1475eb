import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'

const VARIANTS = {
  hero: 'text-[28px] font-bold leading-[33px] tracking-[-0.7px] text-bright',
  title: 'text-[20px] font-bold leading-[26px] tracking-[-0.4px] text-bright',
  sheetTitle: 'text-[18px] font-bold leading-[24px] text-bright',
  section: 'text-[17px] font-semibold leading-[22px] text-bright',
  label: 'text-[14px] font-semibold leading-[20px] text-bright',
  body: 'text-[14px] leading-[21px] text-bright',
  meta: 'text-[12px] leading-[18px] text-muted',
  caption: 'text-[12px] font-medium uppercase leading-[18px] tracking-[0.6px] text-muted',
  eyebrow: 'text-[11px] font-semibold uppercase leading-[16px] tracking-[1.6px] text-accent',
  tiny: 'text-[11px] font-medium leading-[14px] text-muted'
} as const

// Spelled out, since Tailwind finds classes by reading the source.
const COLORS: Record<ColorName, string> = {
  page: 'text-page',
  panel: 'text-panel',
  raised: 'text-raised',
  line: 'text-line',
  bright: 'text-bright',
  muted: 'text-muted',
  accent: 'text-accent',
  sky: 'text-sky',
  ink: 'text-ink',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning'
}

const HEADINGS: readonly string[] = ['hero', 'title', 'sheetTitle', 'section']

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  color?: ColorName
}

export function Text({ variant = 'body', color, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      className={cn(VARIANTS[variant], color && COLORS[color], className)}
      {...props}
    />
  )
}
