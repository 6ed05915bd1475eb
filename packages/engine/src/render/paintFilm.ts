import {
  framesOfShots,
  joinMix,
  type FilmContext,
  type FilmRequest,
  type ShotFrames
} from '@photovideo/domain'
import { mixFrame, openReel, type Encoder } from '@photovideo/media'
import pLimit from 'p-limit'
import type { LayOut } from './film'
import type { SceneOrder } from './renderScene'
import { streamFrames } from './streamFrames'
import { inTurn, unlessAborted } from './turns'
import { withBench } from './workshop'

/** The one being written, and the next, which is got ready meanwhile. */
const SHOTS_UNDER_WAY = 2

interface ShotWork extends ShotFrames {
  written: number[]
  /** Its last frame, if the next shot's dissolve or fade is wanted, which plays over it. */
  held: number[]
}

function workOf({ plan, pieces, fps }: FilmRequest): ShotWork[] {
  const shots = framesOfShots(plan, fps)
  return shots
    .map((shot) => {
      const next = shots[shot.index + 1]
      const isHeld = pieces.some(
        ({ index, firstFrame }) => index === next?.index && firstFrame < next.windowFrames
      )
      const written = pieces
        .filter(({ index }) => index === shot.index)
        .flatMap(({ firstFrame, frames }) =>
          Array.from({ length: frames }, (_, at) => firstFrame + at)
        )
      return { ...shot, written, held: isHeld ? [shot.frames - 1] : [] }
    })
    .filter(({ written, held }) => written.length + held.length > 0)
}

async function paintShots(
  startReel: () => Encoder,
  request: FilmRequest,
  { signal, onProgress }: FilmContext,
  direct: (order: SceneOrder) => Promise<LayOut>
): Promise<void> {
  const { plan, fps } = request
  let heldFrame: Uint8Array | undefined

  async function paintShot(shot: ShotWork, shotBefore?: Promise<void>): Promise<void> {
    const { index, written, held } = shot
    const order = { ...request, frames: shot.frames, shot: { plan, index } }
    const layOut = await unlessAborted(direct(order), signal)
    const reel = startReel()
    const frames = [...new Set([...written, ...held])]
    const use = async (pixels: Uint8Array, frame: number): Promise<void> => {
      await shotBefore
      signal.throwIfAborted()
      if (frame < shot.windowFrames) {
        mixFrame(pixels, heldFrame!, joinMix(plan[index]!.join, frame / fps))
      }
      if (held.includes(frame)) heldFrame = pixels.slice()
      if (!written.includes(frame)) return
      await reel.write(pixels)
      onProgress(index, (frame + 1) / shot.frames)
    }
    await withBench(async (bench) =>
      streamFrames(bench, await layOut(bench), { ...request, frames }, use)
    )
  }

  const underWay = pLimit(SHOTS_UNDER_WAY)
  const shots: Promise<void>[] = []
  for (const shot of workOf(request)) shots.push(underWay(paintShot, shot, shots.at(-1)))
  await Promise.allSettled(shots)
  await Promise.all(shots)
}

/** Paints pieces of a Multi-shot film through one encoder, with joins mixed before it. */
export function paintFilm(
  request: FilmRequest,
  context: FilmContext,
  direct: (order: SceneOrder) => Promise<LayOut>
): Promise<void> {
  const { size, pieces } = request
  const { signal, scratchFolder: folder, onPiece } = context
  const lengths = pieces.map(({ frames }) => frames)
  return inTurn(size, signal, async () => {
    let reel: Encoder | undefined
    // Not before the depth is found, which keeps every core busy.
    const startReel = (): Encoder =>
      (reel ??= openReel({ ...request, lengths, folder, painted: true, signal, onPiece }))
    try {
      await paintShots(startReel, request, context, direct)
      await reel?.finish()
    } finally {
      reel?.stop()
    }
  })
}
