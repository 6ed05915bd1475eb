import type { Atmosphere, Size, World } from '@photovideo/domain'
import { scatter } from '../render/numbers'
import { drawBand } from './drawBand'
import { drawSky, LIGHTS } from './drawSky'
import type { DrawIcon } from './icons'
import { LANDSCAPES } from './landscapes'
import { GROUND_LINE, placeCast, type Placed } from './placeCast'
import { PAGE_HEIGHT, type Page, type Sheet } from './sheet'

export interface Drawing {
  /** SVG markup, on a page `PAGE_HEIGHT` high. */
  picture: string
  depth: string
}

export interface Commission {
  world: World
  weather?: Atmosphere
  size: Size
  seed: number
}

const STAGE_NEARNESS = 0.66
/** Figures catch less of the light's tint than scenery, so that they stand out at night. */
const FIGURE_TINT = 0.35

export function pageOf({ size, seed }: Pick<Commission, 'size' | 'seed'>, part = 0): Page {
  const width = (PAGE_HEIGHT * size.width) / size.height
  let draws = part * 100_000
  return { width, unit: Math.min(width, PAGE_HEIGHT), random: () => scatter(seed, draws++) }
}

function tinted({ markup, nearness }: Sheet, tint: number[], strength: number): Sheet {
  const shade = (hex: string): string =>
    tint
      .map((gain, at) => parseInt(hex.slice(at * 2, at * 2 + 2), 16) * (1 + (gain - 1) * strength))
      .map(Math.round)
      .join()
  return {
    nearness,
    markup: markup.replace(/"#([\da-f]{6})"/gi, (_, hex: string) => `"rgb(${shade(hex)})"`)
  }
}

function silhouette({ markup, nearness }: Sheet): string {
  const grey = Math.round(nearness * 255)
  return markup.replace(/\b(fill|stroke)="(?!none)[^"]*"/g, `$1="rgb(${grey},${grey},${grey})"`)
}

function drawProps(page: Page, [left, right, small]: string[], icon: DrawIcon): Sheet[] {
  const standing = (name: string | undefined, x: number, foot: number, side: number): string =>
    name ? icon(name, { left: page.width * x - side / 2, top: foot - side, side }) : ''
  const { unit } = page
  const markup =
    standing(left, 0.13, 77, unit * 0.34) +
    standing(right, 0.89, 76, unit * 0.26) +
    standing(small, 0.8, 89, unit * 0.09)
  return [{ markup, nearness: STAGE_NEARNESS }]
}

function drawFigure({ figure, box, footing }: Placed, nearness: number, icon: DrawIcon): Sheet {
  const shadow =
    footing === null
      ? ''
      : `<ellipse cx="${box.left + box.side / 2}" cy="${footing}" rx="${box.side * 0.42}" ry="${box.side * 0.05}" fill="rgb(0,0,0)" opacity=".16"/>`
  return { markup: shadow + icon(figure.icon, box, true), nearness }
}

/** The same commission always gives the same drawing, so the shots of a film share one world. */
export function drawWorld(commission: Commission, icon: DrawIcon): Drawing {
  const { world, weather } = commission
  const { bands, props } = LANDSCAPES[world.setting]
  const { tint } = LIGHTS[world.time]
  const lit = world.time === 'night' || world.time === 'sunset'
  const page = pageOf(commission)
  const { sky, clouds } = drawSky(page, { ...world, weather })

  const stage = bands.length - 2
  const nearnessOf = (at: number): number =>
    at > stage ? 1 : 0.2 + ((STAGE_NEARNESS - 0.2) * at) / stage
  const land = bands.map((band, at) => ({
    markup: drawBand(pageOf(commission, at + 1), band, lit),
    nearness: nearnessOf(at)
  }))
  // A figure shares the nearness of the band that it stands on, so that its feet never slide.
  const figures = placeCast(page, world)
    .sort((a, b) => (a.footing ?? 0) - (b.footing ?? 0))
    .map((placed) => {
      const under = bands.findLastIndex(([, , base]) => base <= (placed.footing ?? GROUND_LINE))
      return drawFigure(placed, nearnessOf(under), icon)
    })
  const sheets = [
    ...[...clouds, ...land, ...drawProps(page, props, icon)].map((sheet) => tinted(sheet, tint, 1)),
    ...figures.map((sheet) => tinted(sheet, tint, FIGURE_TINT))
  ]
  return {
    picture: sky + sheets.map(({ markup }) => markup).join(''),
    depth: `<rect width="100%" height="100%"/>${sheets.map(silhouette).join('')}`
  }
}
