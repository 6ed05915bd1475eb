import type { Band, Outline } from './landscapes'
import { PAGE_HEIGHT, repeat, type Page } from './sheet'

/** Shapes that rise from the base line, in the band's own colour unless they say otherwise. */
type Drawer = (page: Page, base: number, rise: number, lit: boolean) => string

function curve({ width }: Page, base: number, heightAt: (x: number) => number): string {
  const points = repeat(
    width * 3 + 2,
    (step) => `L${step / 3} ${(base - heightAt(step / 3)).toFixed(2)}`
  )
  return `<path d="M0 ${base + 1}${points}V${base + 1}Z"/>`
}

/** Draws at uneven steps across the page. */
function row(page: Page, spacing: number, draw: (x: number) => string): string {
  return repeat(page.width / spacing + 2, (index) =>
    draw((index - 0.7 + page.random() * 0.5) * spacing)
  )
}

function windows(
  page: Page,
  left: number,
  top: number,
  width: number,
  base: number,
  lit: boolean
): string {
  const fill = lit ? 'rgb(255,221,130)' : '#dcecfa'
  const columns = Math.max(1, Math.floor(width / 2.2))
  const margin = (width - columns * 2.2 + 1.2) / 2
  return repeat((base - top - 4) / 3, (floor) =>
    repeat(columns, (column) =>
      page.random() < 0.4
        ? ''
        : `<rect x="${left + margin + column * 2.2}" y="${top + 1.6 + floor * 3}" width="1" height="1.5" fill="${fill}" opacity=".7"/>`
    )
  )
}

const DRAWERS: Record<Outline, Drawer> = {
  flat: () => '',
  hills(page, base, rise) {
    const [long, short] = [page.random() * 7, page.random() * 7]
    return curve(
      page,
      base,
      (x) => rise * (0.5 + 0.35 * Math.sin(x / 15 + long) + 0.15 * Math.sin(x / 6.5 + short))
    )
  },
  waves(page, base, rise) {
    const phase = page.random() * 7
    return curve(page, base, (x) => rise * (1 - Math.abs(Math.sin(x / (2.4 * rise) + phase))))
  },
  peaks: (page, base, rise) =>
    row(page, rise * 0.95, (x) => {
      const height = rise * (0.6 + 0.4 * page.random())
      const [top, cap] = [base - height, height * 0.26]
      const snow = `M${x} ${top}l${cap} ${cap}l${-cap * 0.6} ${-cap * 0.2}l${-cap * 0.4} ${cap * 0.35}l${-cap * 0.4} ${-cap * 0.35}l${-cap * 0.6} ${cap * 0.2}Z`
      return `<path d="M${x} ${top}l${height} ${height + 0.2}h${-2 * height}Z"/><path d="${snow}" fill="#f4f8ff"/>`
    }),
  pines: (page, base, rise) =>
    row(page, rise * 0.3, (x) => {
      const height = rise * (0.6 + 0.4 * page.random())
      return repeat(3, (tier) => {
        const half = height * (0.14 + tier * 0.06)
        return `<path d="M${x} ${base - height * (1 - tier * 0.26)}l${half} ${height * 0.5}h${-2 * half}Z"/>`
      })
    }),
  canopy: (page, base, rise) =>
    row(
      page,
      rise,
      (x) => `<circle cx="${x}" cy="${base}" r="${rise * (0.6 + 0.4 * page.random())}"/>`
    ),
  skyline: (page, base, rise, lit) =>
    row(page, 10, (x) => {
      const [width, height] = [6 + 3 * page.random(), rise * (0.4 + 0.6 * page.random())]
      const block = `<rect x="${x}" y="${base - height}" width="${width}" height="${height + 1}"/>`
      return block + windows(page, x, base - height, width, base, lit)
    })
}

export function drawBand(page: Page, [outline, colour, base, rise]: Band, lit: boolean): string {
  const body = `<rect y="${base}" width="${page.width}" height="${PAGE_HEIGHT - base}"/>`
  return `<g fill="${colour}">${DRAWERS[outline](page, base, rise, lit)}${body}</g>`
}
