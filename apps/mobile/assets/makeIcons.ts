// Draws every icon from mark.svg: npx tsx apps/mobile/assets/makeIcons.ts
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { colors } from '../src/theme/tokens'

const mark = readFileSync(join(__dirname, 'mark.svg'), 'utf8')

interface IconFile {
  name: string
  size: number
  /** How much of the picture the mark's canvas fills; Android masks the outer third. */
  scale: number
  ink?: string
  ground?: string
}

const ICONS: IconFile[] = [
  { name: 'icon.png', size: 1024, scale: 1, ground: colors.page },
  { name: 'favicon.png', size: 64, scale: 1.25, ground: colors.page },
  { name: 'mark.png', size: 1024, scale: 0.7 },
  { name: 'notification.png', size: 96, scale: 1.4, ink: '#ffffff' }
]

async function draw({ name, size, scale, ink = colors.accent, ground }: IconFile): Promise<void> {
  const span = 1024 / scale
  const corner = (1024 - span) / 2
  const svg = mark
    .replace('0 0 1024 1024', `${corner} ${corner} ${span} ${span}`)
    .replaceAll(colors.accent, ink)
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, name))
}

void Promise.all(ICONS.map(draw))
