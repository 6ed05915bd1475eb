import sharp from 'sharp'
import { readPixels } from '../../planes/pixels'

export const DOLL_SIZE = { width: 320, height: 400 }
/** In fractions of the picture, for a doll in the middle. */
export const DOLL_HEAD = { left: 135 / 320, right: 185 / 320, top: 30 / 400, bottom: 93 / 400 }

interface DollOptions {
  /** Outward from hanging down, in radians, on the frame's left and right. */
  arms?: [number, number]
  legs?: number
  shirt?: string
  width?: number
}

function limb(
  x: number,
  y: number,
  angle: number,
  length: number,
  girth: number,
  colours: string[]
) {
  const [endX, endY] = [x + length * Math.sin(angle), y + length * Math.cos(angle)]
  return `<path d="M${x} ${y}L${endX} ${endY}" stroke="${colours[0]}" stroke-width="${girth}" stroke-linecap="round"/>
    <circle cx="${endX}" cy="${endY}" r="${girth * 0.55}" fill="${colours[1]}"/>`
}

/** A drawn person, whom the real pose models find. A wider picture adds room on the right. */
export function doll({
  arms = [0.4, 0.4],
  legs = 0.1,
  shirt = '#c22',
  width = 320
}: DollOptions = {}) {
  const [sleeve, trousers] = [
    [shirt, '#e0ac88'],
    ['#27365c', '#222']
  ] as [string[], string[]]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="400">
    <rect width="${width}" height="400" fill="#cfe0ea"/><rect y="300" width="${width}" height="100" fill="#7d9a62"/>
    ${limb(143, 215, -legs, 152, 30, trousers)}${limb(177, 215, legs, 152, 30, trousers)}
    <rect x="151" y="80" width="18" height="30" fill="#d59f7c"/><path d="M124 104H196L192 220H128Z" fill="${shirt}"/>
    ${limb(126, 114, -arms[0], 104, 21, sleeve)}${limb(194, 114, arms[1], 104, 21, sleeve)}
    <ellipse cx="160" cy="58" rx="25" ry="28" fill="#3a2416"/><ellipse cx="160" cy="67" rx="21" ry="26" fill="#e0ac88"/>
    <circle cx="151" cy="62" r="3"/><circle cx="169" cy="62" r="3"/>
    <path d="M152 79Q160 85 168 79M160 64V73M145 56H156M164 56H175" fill="none" stroke="#733" stroke-width="2"/>
  </svg>`
  return readPixels(sharp(Buffer.from(svg)))
}
