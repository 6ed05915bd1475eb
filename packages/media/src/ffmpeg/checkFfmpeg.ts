import { UserFacingError } from '@photovideo/domain'
import { readTool } from './runFfmpeg'

const FIX = 'Install it with "sudo apt install ffmpeg" or "brew install ffmpeg".'
const NEEDED = {
  '-encoders': ['libx264', 'aac', 'gif'],
  '-filters': ['zscale', 'tonemap', 'palettegen', 'loudnorm']
}

async function missingFrom(listing: string, names: string[]): Promise<string[]> {
  const listed = (await readTool('ffmpeg', [listing])).toString()
  return names.filter((name) => !listed.includes(` ${name} `))
}

/** Throws, with the fix, unless ffmpeg is installed and has every part that is used. */
export async function checkFfmpeg(): Promise<void> {
  const lists = await Promise.all(
    Object.entries(NEEDED).map(([listing, names]) => missingFrom(listing, names))
  ).catch((cause: unknown) => {
    throw new UserFacingError('ffmpeg_missing', `ffmpeg is missing or does not run. ${FIX}`, {
      cause
    })
  })
  const missing = lists.flat()
  if (missing.length > 0) {
    const message = `This build of ffmpeg lacks ${missing.join(', ')}; a full one is needed. ${FIX}`
    throw new UserFacingError('ffmpeg_missing', message)
  }
}
