import type { Atmosphere, Setting, TimeOfDay } from '@photovideo/domain'
import { LANDSCAPES } from './landscapes'
import { PAGE_HEIGHT, repeat, type Page, type Sheet } from './sheet'

interface Light {
  sky: [top: string, horizon: string]
  /** The sun or moon, and how far down the page it is. */
  disc: [colour: string, y: number]
  /** Multiplies the red, green and blue of all that it falls on. */
  tint: [number, number, number]
}

export const LIGHTS: Record<TimeOfDay, Light> = {
  day: { sky: ['#4fb0ee', '#d3f0fc'], disc: ['#fff3b0', 20], tint: [1, 1, 1] },
  sunrise: { sky: ['#7fa3dd', '#ffd9a8'], disc: ['#fff1c2', 40], tint: [1, 0.93, 0.88] },
  sunset: { sky: ['#70449b', '#ff9a4d'], disc: ['#ffe29a', 46], tint: [1, 0.8, 0.7] },
  night: { sky: ['#0a1033', '#2d3f7c'], disc: ['#f4f1dc', 21], tint: [0.4, 0.47, 0.68] }
}

const OVERCAST: Light['sky'] = ['#7c8ea3', '#c5cfd9']

function specks(page: Page, count: number, radius: number, paint: string): string {
  return repeat((count * page.width) / 100, () => {
    const place = `cx="${page.random() * page.width}" cy="${page.random() * 68}"`
    return `<circle ${place} r="${radius * (0.4 + page.random())}" ${paint}/>`
  })
}

function drawDisc({ width, unit }: Page, [colour, y]: Light['disc']): string {
  const ring = (index: number): string =>
    `<circle cx="${width * 0.7}" cy="${y}" r="${unit * (0.085 + index * 0.04)}" opacity="${index ? 0.16 : 1}"/>`
  return `<g fill="${colour}">${repeat(3, ring)}</g>`
}

function drawClouds(page: Page, count: number): string {
  return repeat(count, (index) => {
    const x = (page.width * (index + 0.15 + 0.5 * page.random())) / count
    const y = 14 + ((index * 13) % 22) + 4 * page.random()
    const shape =
      '<rect x="-9" y="-2" width="18" height="4" rx="2"/><circle cx="-2.5" cy="-2.4" r="3.8"/><circle cx="3" cy="-1.6" r="3"/>'
    return `<g fill="#ffffff" transform="translate(${x} ${y}) scale(${0.7 + 0.5 * page.random()})">${shape}</g>`
  })
}

/** The sky itself, which no light tints, and the clouds before it. */
export function drawSky(
  page: Page,
  { setting, time, weather }: { setting: Setting; time: TimeOfDay; weather?: Atmosphere }
): { sky: string; clouds: Sheet[] } {
  const { backdrop } = LANDSCAPES[setting]
  const overcast = weather !== undefined && time === 'day'
  const [top, horizon] = backdrop ?? (overcast ? OVERCAST : LIGHTS[time].sky)
  const stops = `<stop stop-color="${top}"/><stop offset=".56" stop-color="${horizon}"/>`
  const sky = [
    `<linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient>`,
    `<rect width="${page.width}" height="${PAGE_HEIGHT}" fill="url(#sky)"/>`,
    setting === 'underwater' ? specks(page, 22, 0.9, 'fill="#ffffff" opacity=".3"') : '',
    setting === 'space' || (time === 'night' && !backdrop)
      ? specks(page, 70, 0.2, 'fill="#ffffff"')
      : '',
    backdrop || overcast ? '' : drawDisc(page, LIGHTS[time].disc)
  ].join('')
  const clouds = { markup: drawClouds(page, Math.ceil(page.width / 45)), nearness: 0.12 }
  return { sky, clouds: backdrop ? [] : [clouds] }
}
