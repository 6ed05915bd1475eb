import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import type { Box } from './sheet'

/** An edged figure is cut out with a rim of bare paper, so that it shows against any colour. */
export type DrawIcon = (name: string, box: Box, edged?: boolean) => string

const ICON_SIDE = 32
/** The set leaves this much of a margin under each figure. */
const FOOT_MARGIN = 2 / ICON_SIDE
const PAPER_RIM = 'stroke="#fffaf0" stroke-width="1.3" stroke-linejoin="round"'

let loading: Promise<DrawIcon> | undefined

async function readIcons(): Promise<DrawIcon> {
  const path = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji-flat/icons.json')
  const { icons } = JSON.parse(await readFile(path, 'utf8')) as {
    icons: Record<string, { body: string }>
  }
  return (name, { left, top, side }, edged) => {
    const icon = icons[name]
    if (!icon) throw new Error(`There is no figure "${name}".`)
    const place = `translate(${left} ${top + side * FOOT_MARGIN}) scale(${side / ICON_SIDE})`
    const edge = edged ? `<g ${PAPER_RIM}>${icon.body}</g>` : ''
    return `<g transform="${place}">${edge}${icon.body}</g>`
  }
}

/** Draws a Fluent Emoji figure with its feet on the bottom of the box. */
export function loadIcons(): Promise<DrawIcon> {
  return (loading ??= readIcons())
}
