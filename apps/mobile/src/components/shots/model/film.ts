import {
  JOIN_SECONDS,
  LOOKS,
  joinMix,
  lookMatrix,
  planCameraPaths,
  shotDirection,
  shotEdges,
  shotIndexAt,
  viewAlong,
  type CameraPath,
  type Join,
  type Look,
  type Shot,
  type Size,
  type Stage
} from '@photovideo/domain'

interface FilmShot {
  path: CameraPath
  join: Join
  look: { red: number[]; green: number[]; blue: number[]; vignette: number }
}

/** A plan worked out into plain numbers, which the UI thread can play with no help from React. */
export interface Film {
  shots: FilmShot[]
  edges: number[]
  /** Width over height. */
  aspect: number
  parallax: boolean
}

/** What the scene shader needs to draw one view of the photo. */
export type SceneUniforms = Record<string, number | number[]>

function lookUniforms(look: Look | undefined): FilmShot['look'] {
  const [red, green, blue] = lookMatrix(look)
  const vignette = look ? LOOKS[look].vignette : 0
  return { red: [...red], green: [...green], blue: [...blue], vignette }
}

/** `graded` is false for a model that reads looks in its own way, which cannot be foreseen. */
export function makeFilm(
  plan: readonly Shot[],
  prompt: string,
  stage: Stage,
  graded: boolean
): Film {
  const directions = new Map(plan.map((shot) => [shot, shotDirection(prompt, shot)]))
  const paths = planCameraPaths(plan, (shot) => directions.get(shot)!.pace, stage)
  return {
    shots: plan.map((shot, index) => ({
      path: paths[index]!,
      join: index === 0 ? 'cut' : shot.join,
      look: lookUniforms(graded ? directions.get(shot)!.look : undefined)
    })),
    edges: shotEdges(plan),
    aspect: stage.output.width / stage.output.height,
    parallax: stage.parallax
  }
}

export function filmSeconds({ edges }: Film): number {
  'worklet'
  return edges[edges.length - 1]!
}

/** The first moment that shows this shot alone, once its dissolve or fade is over. */
export function shotShownAt(film: Film, index: number): number {
  return film.edges[index]! + JOIN_SECONDS[film.shots[index]!.join]
}

export function viewUniforms(
  shot: FilmShot,
  progress: number,
  weight: number,
  frame: Size
): SceneUniforms {
  'worklet'
  const view = viewAlong(shot.path, progress)
  return {
    ...shot.look,
    weight,
    frame: [frame.width, frame.height],
    view: [view.x, view.y, view.width, view.height],
    motion: [view.shiftX, view.shiftY, view.dolly]
  }
}

/** The two pictures that add up to the frame at `seconds`: the shot, and the one that it leaves. */
export function frameUniforms(film: Film, seconds: number, frame: Size): SceneUniforms[] {
  'worklet'
  const index = shotIndexAt(film.edges, seconds)
  const shot = film.shots[index]!
  const start = film.edges[index]!
  const mix = joinMix(shot.join, Math.max(0, seconds - start))
  const progress = (seconds - start) / (film.edges[index + 1]! - start)
  return [
    viewUniforms(shot, progress, mix.incoming, frame),
    viewUniforms(film.shots[index - 1] ?? shot, 1, mix.outgoing, frame)
  ]
}

/** The largest picture of this shape inside the box, in whole pixels. */
export function fitInside(aspect: number, box: Size): Size {
  const height = Math.min(box.height, box.width / aspect)
  return { width: Math.round(height * aspect), height: Math.round(height) }
}
